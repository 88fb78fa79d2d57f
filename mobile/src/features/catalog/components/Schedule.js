import { inDenver } from '@beehive-seats/core/time';
import { FlashList } from '@shopify/flash-list';
import { SectionLabel } from '../../../components/SectionLabel';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { makeStyles } from '../../../theme';
import { GameRow } from './GameRow';

const monthOf = (game) => inDenver(game.startsAt).format('MMMM YYYY');

export function Schedule({ games, onRefresh }) {
  const styles = useStyles();
  const refresh = usePullToRefresh(onRefresh);
  const opensMonth = (index) => index === 0 || monthOf(games[index]) !== monthOf(games[index - 1]);

  return (
    <FlashList
      {...refresh}
      data={games}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {opensMonth(index) && <SectionLabel style={styles.month}>{monthOf(item)}</SectionLabel>}
          <GameRow game={item} />
        </>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  month: { marginVertical: spacing.sm },
}));
