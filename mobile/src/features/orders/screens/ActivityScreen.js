import { Screen } from '../../../components/Screen';
import { Segmented } from '../../../components/Segmented';
import { makeStyles } from '../../../theme';
import { SignInPrompt } from '../../auth/components/SignInPrompt';
import { useMe } from '../../auth/useMe';
import { MyListings } from '../../selling/components/MyListings';
import { MyOrders } from '../components/MyOrders';

const TABS = [
  { value: 'orders', label: 'Orders' },
  { value: 'listings', label: 'Listings' },
];

export function ActivityScreen({ navigation, route }) {
  const styles = useStyles();
  const me = useMe();
  const tab = route.params?.tab ?? 'orders';

  if (!me) {
    return (
      <Screen variant="tab" title="My activity">
        <SignInPrompt
          icon="ticket-outline"
          title="Your tickets live here"
          message="Sign in to follow what you’ve bought, sold and listed."
        />
      </Screen>
    );
  }
  return (
    <Screen variant="tab" title="My activity" scroll={false}>
      <Segmented
        tabs
        label="My activity"
        options={TABS}
        value={tab}
        style={styles.tabs}
        onChange={(chosen) => navigation.setParams({ tab: chosen })}
      />
      {tab === 'listings' ? <MyListings /> : <MyOrders />}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  tabs: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
}));
