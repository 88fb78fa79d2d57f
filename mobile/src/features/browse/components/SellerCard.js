import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatSellerRecord } from '../sellerRecord';

export function SellerCard({ seller, now }) {
  return (
    <Card style={styles.card}>
      <ListRow
        accessible
        icon="account-check"
        title={`Sold by ${seller.displayName}`}
        subtitle={formatSellerRecord(seller, now)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
