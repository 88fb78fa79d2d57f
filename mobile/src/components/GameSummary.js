import { formatGameClock, gameTitle } from '@beehive-seats/core/games';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow, useRoomForWords } from '../theme';
import { DateTile } from './DateTile';
import { Row } from './Row';
import { Text } from './Text';

const CALLED_OFF = { postponed: 'Postponed', cancelled: 'Game canceled' };

export function GameSummary({ game, title = gameTitle(game), detail, trailing, children }) {
  const roomForWords = useRoomForWords();
  const separator = useIsNarrow() ? '\n' : ' · ';
  const calledOff = CALLED_OFF[game.status];
  return (
    <Row gap="md" justify="flex-end" wrap>
      <DateTile date={game.startsAt} />
      <View style={[styles.words, roomForWords]}>
        <Text variant="strong" weight="bold">
          {title}
        </Text>
        {calledOff && (
          <Text variant="caption" weight="semiBold" tone="warning">
            {calledOff}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {detail ?? (calledOff ? game.venueName : formatGameClock(game) + separator + game.venueName)}
        </Text>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, gap: 1 },
});
