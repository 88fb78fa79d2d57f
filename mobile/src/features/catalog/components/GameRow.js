import { isOnSale } from '@beehive-seats/core/games';
import { formatDay } from '@beehive-seats/core/time';
import { countOf } from '@beehive-seats/core/wording';
import { View } from 'react-native';
import { AllInPrice } from '../../../components/AllInPrice';
import { Card } from '../../../components/Card';
import { DATE_TILE_WIDTH } from '../../../components/DateTile';
import { GameSummary } from '../../../components/GameSummary';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../store/useNow';
import { makeStyles, useRoomForWords, useTheme } from '../../../theme';
import { WatchButton } from '../../watches/components/WatchButton';
import { useOpenGame } from '../useOpenGame';

function describeSupply(game, now) {
  if (!isOnSale(game, now)) return 'Not on sale right now';
  return game.listingCount > 0 ? countOf(game.listingCount, 'listing') : 'No seats yet';
}

export function GameRow({ game }) {
  const styles = useStyles();
  const open = useOpenGame('Game', game);
  const now = useNow();
  const { spacing } = useTheme();
  const flexBasis = DATE_TILE_WIDTH + 2 * spacing.md + useRoomForWords().flexBasis;
  return (
    <Card padded={false} style={styles.card}>
      <Touchable onPress={open} style={[styles.summary, { flexBasis }]}>
        <GameSummary
          game={game}
          title={`vs ${game.opponent}`}
          trailing={game.lowest && <AllInPrice {...game.lowest} from />}
        >
          <Text variant="caption" tone="secondary">
            {describeSupply(game, now)}
          </Text>
        </GameSummary>
      </Touchable>
      {!game.lowest && (
        <View style={styles.watch}>
          <WatchButton gameId={game.id} aria-label={`Watch ${game.opponent}, ${formatDay(game.startsAt)}`} />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingRight: spacing.md,
    marginBottom: 10,
  },
  watch: { paddingVertical: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
}));
