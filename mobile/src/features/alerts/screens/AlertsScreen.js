import { Screen } from '../../../components/Screen';
import { SignInPrompt } from '../../auth/components/SignInPrompt';
import { useMe } from '../../auth/useMe';
import { Inbox } from '../components/Inbox';

export function AlertsScreen() {
  const me = useMe();
  return (
    <Screen title="Alerts" scroll={!me}>
      {me ? (
        <Inbox />
      ) : (
        <SignInPrompt
          icon="bell-ring-outline"
          title="Never miss a seat"
          message="Sign in to hear when your tickets sell, a transfer is sent or a price drops."
        />
      )}
    </Screen>
  );
}
