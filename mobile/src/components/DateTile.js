import { inDenver, sameDenverDate } from '@beehive-seats/core/time';
import { View } from 'react-native';
import { useNow } from '../store/useNow';
import { makeStyles } from '../theme';
import { Text } from './Text';

export const DATE_TILE_WIDTH = 52;

export function DateTile({ date }) {
  const styles = useStyles();
  const today = sameDenverDate(date, useNow());
  const day = inDenver(date);
  const caption = { variant: 'small', weight: 'semiBold', tone: today ? 'onAccent' : 'secondary' };
  return (
    <View style={[styles.tile, today && styles.today]}>
      <Text {...caption}>{day.format('MMM').toUpperCase()}</Text>
      <Text variant="title" tone={today ? 'onAccent' : 'default'} style={styles.day}>
        {day.format('D')}
      </Text>
      <Text {...caption}>{today ? 'Today' : day.format('ddd')}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    alignItems: 'center',
    minWidth: DATE_TILE_WIDTH,
    marginRight: 'auto',
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  today: { backgroundColor: colors.accent },
  day: { lineHeight: 24 },
}));
