import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { membersOnly } from '../../auth/membersOnly';
import { useGetSessionsQuery } from '../accountApi';
import { DeviceRow } from '../components/DeviceRow';
import { Menu } from '../components/Menu';

function Devices({ navigation }) {
  const sessions = useGetSessionsQuery();
  return (
    <Screen title="Signed-in devices" onRefresh={sessions.refetch}>
      <QueryState query={sessions} skeleton={<SkeletonRows count={2} />}>
        {({ items }) => (
          <>
            <Menu title="Where you’re signed in">
              {items.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </Menu>
            <Notice
              icon="shield-lock-outline"
              title="See one that isn’t yours?"
              action={{ title: 'Change password', onPress: () => navigation.navigate('ChangePassword') }}
            >
              A new password signs out every device but this one.
            </Notice>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export const DevicesScreen = membersOnly(Devices);
