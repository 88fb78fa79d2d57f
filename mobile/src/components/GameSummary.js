import { formatGameClock, gameTitle } from '@beehive-seats/core/games';
import { StyleSheet, View } from 'react-native';
import { DateTile } from './DateTile';
import { Row } from './Row';
import { Text } from './Text';

const CALLED_OFF = { postponed: 'Postponed', cancelled: 'Game canceled' };

export function GameSummary({ game, title = gameTitle(game), detail, trailing, style, children }) {
  const calledOff = CALLED_OFF[game.status];
  return (
    <Row gap="md" style={style}>
      <DateTile date={game.startsAt} />
      <View style={styles.words}>
        <Text variant="strong" weight="bold">
          {title}
        </Text>
        {calledOff && (
          <Text variant="caption" weight="semiBold" tone="warning">
            {calledOff}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {detail ?? (calledOff ? game.venueName : `${formatGameClock(game)} · ${game.venueName}`)}
        </Text>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 1 },
});
