import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { membersOnly } from '../../auth/membersOnly';
import { useGetVerificationsQuery } from '../accountApi';
import { VerificationCard } from '../components/VerificationCard';

function SeasonSeats({ navigation }) {
  const verifications = useGetVerificationsQuery();
  const verifySeats = () => navigation.navigate('VerifySeats');
  const hasAny = verifications.data?.items.length > 0;

  return (
    <Screen
      title="Season seats"
      onRefresh={verifications.refetch}
      footer={hasAny && <Button title="Verify more seats" onPress={verifySeats} />}
    >
      <QueryState query={verifications} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          hasAny ? (
            items.map((verification) => (
              <VerificationCard key={verification.id} verification={verification} />
            ))
          ) : (
            <EmptyState
              icon="check-decagram-outline"
              title="Hold season tickets?"
              message="Show us once, and every listing for those seats gets the Season verified badge."
              action={{ title: 'Verify my seats', onPress: verifySeats }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export const SeasonSeatsScreen = membersOnly(SeasonSeats);
