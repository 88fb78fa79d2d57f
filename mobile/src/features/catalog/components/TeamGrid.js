import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { Skeleton } from '../../../components/Skeleton';
import { MAX_FONT_SCALE } from '../../../components/Text';
import { TeamTile } from './TeamTile';

const TEAM_COUNT = 6;
// It grows with the text, so that large text gets one column.
const MIN_TILE_WIDTH = 136;

export function TeamGrid({ teams }) {
  const { fontScale } = useWindowDimensions();
  const tileStyle = [styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }];
  const skeleton = (
    <View style={styles.grid}>
      {Array.from({ length: TEAM_COUNT }, (_, index) => (
        <Skeleton key={index} height={126} radius={16} style={tileStyle} />
      ))}
    </View>
  );
  return (
    <QueryState query={teams} inline skeleton={skeleton}>
      {({ items }) => (
        <View style={styles.grid}>
          {items.map((team) => (
            <TeamTile key={team.id} team={team} style={tileStyle} />
          ))}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexBasis: '45%', flexGrow: 1 },
});
