import { formatPerk } from '@beehive-seats/core/wording';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';

const PERK_ICONS = { parking: 'parking', club_cash: 'cash', other: 'gift-outline' };

export function ListingBadges({ listing: { confirmedToday, seasonVerified, perks }, style }) {
  if (!confirmedToday && !seasonVerified && perks.length === 0) return null;
  return (
    <Row wrap style={style}>
      {confirmedToday && <Pill label="Confirmed today" tone="good" icon="check-circle" />}
      {seasonVerified && <Pill label="Season verified" tone="info" icon="check-decagram" />}
      {perks.map((perk, index) => (
        <Pill key={index} label={formatPerk(perk)} icon={PERK_ICONS[perk.type]} />
      ))}
    </Row>
  );
}
