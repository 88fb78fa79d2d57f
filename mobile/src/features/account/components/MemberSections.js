import { countOf } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { PushDeniedBanner } from '../../alerts/components/PushDeniedBanner';
import { formatPhone } from '../../auth/formatPhone';
import { Menu } from './Menu';
import { ProfileCard } from './ProfileCard';

const BANK_PROBLEMS = {
  pending: { tone: 'warning', label: 'Pending' },
  none: { tone: 'danger', label: 'Fix' },
};

export function MemberSections({ user }) {
  const navigation = useNavigation();
  const open = (route) => () => navigation.navigate(route);
  const bankProblem = user.bankLabel && BANK_PROBLEMS[user.payoutStatus];

  return (
    <>
      <ProfileCard user={user} />
      {user.suspended && (
        <Notice tone="warning" title="Your account is suspended">
          You can’t buy or list tickets for now. If this looks like a mistake, send us feedback below.
        </Notice>
      )}
      {user.feeCreditCount > 0 && (
        <Notice tone="good" icon="ticket-percent-outline" title="Your next service fee is on us">
          You have {countOf(user.feeCreditCount, 'fee credit')}. The prices you see already leave the fee out.
        </Notice>
      )}
      <PushDeniedBanner />

      <Menu title="Selling">
        <ListRow
          icon="wallet-outline"
          title="Earnings"
          subtitle="100% of every sale"
          onPress={open('Earnings')}
        />
        <ListRow
          icon="bank-outline"
          title="Payout bank"
          subtitle={user.bankLabel ?? 'Add one to get paid'}
          trailing={bankProblem && <Pill {...bankProblem} />}
          onPress={open('Bank')}
        />
        <ListRow
          icon="check-decagram-outline"
          title="Season seats"
          subtitle="Verify them for a trust badge"
          onPress={open('SeasonSeats')}
        />
      </Menu>

      <Menu title="Alerts">
        <ListRow icon="eye-outline" title="Watching" onPress={open('Watching')} />
        <ListRow icon="bell-outline" title="Alert settings" onPress={open('AlertSettings')} />
      </Menu>

      <Menu title="Profile and security">
        <ListRow icon="account-outline" title="Edit name" onPress={open('EditName')} />
        <ListRow
          icon="cellphone"
          title="Phone"
          subtitle={
            user.phoneVerifiedAt ? `${formatPhone(user.phoneE164)} · verified` : 'Verify to buy and sell'
          }
          onPress={open('PhoneVerify')}
        />
        <ListRow icon="lock-outline" title="Change password" onPress={open('ChangePassword')} />
        <ListRow icon="devices" title="Signed-in devices" onPress={open('Devices')} />
      </Menu>
    </>
  );
}
