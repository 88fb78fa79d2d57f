import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { PushDeniedBanner } from '../../alerts/components/PushDeniedBanner';
import { membersOnly } from '../../auth/membersOnly';
import { AlertToggle } from '../components/AlertToggle';
import { Menu } from '../components/Menu';

const TOGGLES = [
  { name: 'sales', icon: 'tag-outline', title: 'Sales', subtitle: 'Your seats sell, or you get paid' },
  { name: 'transfers', icon: 'send-outline', title: 'Transfers', subtitle: 'Your tickets are on the way' },
  {
    name: 'priceDrops',
    icon: 'trending-down',
    title: 'Price drops',
    subtitle: 'Seats you watch get cheaper',
  },
  { name: 'reminders', icon: 'clock-outline', title: 'Reminders', subtitle: 'A deadline is coming up' },
];

function AlertSettings({ me }) {
  return (
    <Screen title="Alert settings" needsConnection>
      <PushDeniedBanner />
      <Menu title="Push alerts">
        {TOGGLES.map((toggle) => (
          <AlertToggle key={toggle.name} alerts={me.alerts} {...toggle} />
        ))}
      </Menu>
      <Notice tone="good" title="You won’t miss what matters">
        We always alert you to a problem with an order, a payout or a game. Every alert also waits behind the
        bell on Home, and texts about sales and transfer problems still go out.
      </Notice>
    </Screen>
  );
}

export const AlertSettingsScreen = membersOnly(AlertSettings);
