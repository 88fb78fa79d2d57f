import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SignInPrompt } from '../../auth/components/SignInPrompt';
import { useMe } from '../../auth/useMe';
import { WatchCard } from '../components/WatchCard';
import { useGetWatchesQuery } from '../watchesApi';

const PITCH = 'Watch a game, a section or a listing, and we’ll alert you when the price drops.';

export function WatchingScreen({ navigation }) {
  const me = useMe();
  const query = useGetWatchesQuery(undefined, { skip: !me });

  if (!me) {
    return (
      <Screen title="Watching">
        <SignInPrompt icon="bell-outline" title="Sign in to watch seats" message={PITCH} />
      </Screen>
    );
  }

  return (
    <Screen title="Watching" onRefresh={query.refetch}>
      <QueryState query={query}>
        {(watches) =>
          watches.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title="Nothing watched yet"
              message={PITCH}
              action={{ title: 'Find a game', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
            />
          ) : (
            <>
              {watches.map((watch) => (
                <WatchCard key={watch.id} watch={watch} />
              ))}
              <Text variant="caption" tone="secondary" align="center">
                You get one alert for each price drop. Prices include the fee.
              </Text>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
