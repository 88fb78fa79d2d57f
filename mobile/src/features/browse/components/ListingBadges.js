import { formatPerk } from '@beehive-seats/core/wording';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';

const PERK_ICONS = { parking: 'parking', club_cash: 'cash', other: 'gift-outline' };

export function ListingBadges({ listing: { confirmedToday, seasonVerified, perks }, children }) {
  if (!confirmedToday && !seasonVerified && perks.length === 0 && !children) return null;
  return (
    <Row wrap>
      {confirmedToday && <Pill label="Confirmed today" tone="good" icon="check-circle" style={styles.pill} />}
      {seasonVerified && (
        <Pill label="Season verified" tone="info" icon="check-decagram" style={styles.pill} />
      )}
      {perks.map((perk, index) => (
        <Pill key={index} label={formatPerk(perk)} icon={PERK_ICONS[perk.type]} style={styles.pill} />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
