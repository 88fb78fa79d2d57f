import { inDenver } from '@beehive-seats/core/time';
import { RefreshableList } from '../../../components/RefreshableList';
import { SectionLabel } from '../../../components/SectionLabel';
import { makeStyles } from '../../../theme';
import { GameRow } from './GameRow';

const monthOf = (game) => inDenver(game.startsAt).format('MMMM YYYY');

export function Schedule({ games, onRefresh }) {
  const styles = useStyles();
  const opensMonth = (index) => index === 0 || monthOf(games[index]) !== monthOf(games[index - 1]);

  return (
    <RefreshableList
      onRefresh={onRefresh}
      data={games}
      renderItem={({ item, index }) => (
        <>
          {opensMonth(index) && <SectionLabel style={styles.month}>{monthOf(item)}</SectionLabel>}
          <GameRow game={item} />
        </>
      )}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  month: { marginVertical: spacing.sm },
}));
