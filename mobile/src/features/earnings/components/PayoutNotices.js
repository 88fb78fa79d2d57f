import { formatMoney } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';

function bankRow({ bankLabel, payoutStatus }) {
  if (!bankLabel) return { title: 'Add your bank', subtitle: 'We send your money there after each sale' };
  const subtitle = { active: 'Payouts are on', pending: 'Waiting to be confirmed', none: 'Needs fixing' }[
    payoutStatus
  ];
  return { title: bankLabel, subtitle, tone: payoutStatus === 'active' ? 'default' : 'warning' };
}

/** The seller's bank, below any money that needs their attention. */
export function PayoutNotices({ seller, totals: { failed, owed_back: owedBack } }) {
  const navigation = useNavigation();
  const openBank = () => navigation.navigate('Bank');

  return (
    <>
      {failed.count > 0 && (
        <Notice
          tone="danger"
          icon="bank-remove"
          title={`${formatMoney(failed.cents)} couldn’t reach your bank`}
          action={{ title: 'Fix bank', variant: 'primary', onPress: openBank }}
        >
          It’s still yours, and goes out by itself once your bank is fixed.
        </Notice>
      )}
      {owedBack.count > 0 && (
        <Notice tone="warning" icon="cash-refund" title={`${formatMoney(owedBack.cents)} is owed back`}>
          {`We refunded ${countOf(owedBack.count, 'sale')} after paying you. Our team will settle it with you, and it’s never taken from another sale.`}
        </Notice>
      )}
      <Card padded={false}>
        <ListRow icon="bank" {...bankRow(seller)} onPress={openBank} style={styles.bank} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bank: { paddingHorizontal: 14 },
});
