import { Screen } from '../../../components/Screen';
import { SignInPrompt } from '../../auth/components/SignInPrompt';
import { useMe } from '../../auth/useMe';
import { SalesList } from '../components/SalesList';

export function EarningsScreen() {
  const me = useMe();
  return (
    <Screen title="Earnings" scroll={!me}>
      {me ? (
        <SalesList seller={me} />
      ) : (
        <SignInPrompt
          icon="bank-outline"
          title="Keep 100% of every sale"
          message="Sign in to see what you’ve been paid and what’s on its way."
        />
      )}
    </Screen>
  );
}
