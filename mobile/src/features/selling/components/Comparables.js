import { formatPrice } from '@beehive-seats/core/money';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme';
import { useGetComparablesQuery } from '../sellingApi';

const MARKER = 14;

/** Where a price sits among what others ask nearby. Nothing shows when there are too few to say. */
export function Comparables({ gameId, sectionId, priceCents }) {
  const styles = useStyles();
  const { currentData } = useGetComparablesQuery({ gameId, sectionId }, { skip: !sectionId });
  if (!currentData?.comparables) return null;

  const { count, zone, lowCents, highCents } = currentData.comparables;
  const range = [...new Set([lowCents, highCents])].map(formatPrice).join('–');
  // The range fills the middle half of the track.
  const offset = (priceCents - (lowCents + highCents) / 2) / Math.max(1, highCents - lowCents);
  const position = Math.min(100, Math.max(0, 50 + 50 * offset));
  return (
    <>
      <View aria-hidden style={styles.track}>
        <View style={styles.range} />
        {priceCents > 0 && <View style={[styles.marker, { left: `${position}%` }]} />}
      </View>
      <Text variant="caption" tone="secondary" align="center">
        {count} {zone?.toLowerCase() ?? 'nearby'} listings for this game ask {range}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  track: { height: 6, margin: spacing.sm, borderRadius: radius.round, backgroundColor: colors.mapEmpty },
  range: { flex: 1, marginHorizontal: '25%', borderRadius: radius.round, backgroundColor: colors.mapListed },
  marker: {
    position: 'absolute',
    top: -4,
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
