import { formatAllIn } from '@beehive-seats/core/money';
import { formatPlace } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { GameSummary } from '../../../components/GameSummary';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme';
import { useWatch } from '../useWatch';

function describePrice({ listingId, lowest }) {
  if (!lowest) return listingId ? 'Not on sale right now' : 'No seats listed yet';
  return listingId ? formatAllIn(lowest) : `From ${formatAllIn(lowest)}`;
}

export function WatchCard({ watch }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { busy, toggle } = useWatch(watch);
  const { listingId, game, sectionId } = watch;
  const seats = watch.sectionLabel ? formatPlace(watch) : 'Any seats';

  const open = () =>
    listingId
      ? navigation.navigate('Listing', { listingId })
      : navigation.navigate('Game', { gameId: game.id, ...(sectionId && { sectionId }) });

  return (
    <Card style={styles.card}>
      <Touchable onPress={open} style={styles.summary}>
        <GameSummary game={game} detail={seats}>
          <Text variant="caption" weight="semiBold" tone={watch.lowest ? 'accent' : 'secondary'}>
            {describePrice(watch)}
          </Text>
        </GameSummary>
      </Touchable>
      <IconButton
        icon="bell-off-outline"
        label={`Stop watching: ${seats}, ${game.opponent}`}
        disabled={busy}
        onPress={toggle}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
}));
