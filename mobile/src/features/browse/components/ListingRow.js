import { countOf, formatPlace, formatSeatNumbers } from '@beehive-seats/core/wording';
import { memo } from 'react';
import { View } from 'react-native';
import { AllInPrice } from '../../../components/AllInPrice';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles, useRoomForWords } from '../../../theme';
import { formatSellerRecord } from '../sellerRecord';
import { ListingBadges } from './ListingBadges';

export const ListingRow = memo(function ListingRow({ row, now, onPress }) {
  const styles = useStyles();
  const roomForWords = useRoomForWords();
  return (
    <Card testID="listing-row" disabled={row.gone} onPress={() => onPress(row)} style={styles.card}>
      <View style={[styles.offer, row.gone && styles.gone]}>
        <View style={[styles.place, roomForWords]}>
          <Text variant="heading">{formatPlace(row)}</Text>
          <Text variant="caption" tone="secondary">
            {`${formatSeatNumbers(row.seats)} · ${countOf(row.quantityAvailable, 'ticket')}`}
          </Text>
        </View>
        <AllInPrice quantity={row.quantity} eachCents={row.eachCents} totalCents={row.totalCents} />
      </View>
      <ListingBadges listing={row} style={row.gone && styles.gone} />
      <View style={styles.seller}>
        <Icon name={row.gone ? 'close-circle-outline' : 'account-check'} size={15} tone="secondary" />
        <Text variant="small" tone="secondary" style={styles.record}>
          {row.gone ? 'Just sold or changed' : formatSellerRecord(row.seller, now)}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: { gap: 10, marginBottom: 10, paddingBottom: spacing.md },
  offer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  gone: { opacity: 0.4 },
  place: { gap: 3 },
  record: { flex: 1 },
  seller: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
