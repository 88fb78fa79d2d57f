import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useGate } from '../../auth/useGate';
import { useMe } from '../../auth/useMe';
import { Inbox } from '../components/Inbox';

export function AlertsScreen() {
  const me = useMe();
  const gate = useGate();
  return (
    <Screen title="Alerts" scroll={!me}>
      {me ? (
        <Inbox />
      ) : (
        <EmptyState
          icon="bell-ring-outline"
          title="Never miss a seat"
          message="Sign in to hear when your tickets sell, a transfer is sent or a price drops."
          action={{ title: 'Sign in', onPress: () => gate('signIn') }}
        />
      )}
    </Screen>
  );
}
