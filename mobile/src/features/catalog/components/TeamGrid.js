import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { Skeleton } from '../../../components/Skeleton';
import { TeamTile } from './TeamTile';

const TEAM_COUNT = 6;

export function TeamGrid({ teams }) {
  const skeleton = (
    <View style={styles.grid}>
      {Array.from({ length: TEAM_COUNT }, (_, index) => (
        <Skeleton key={index} height={126} radius={16} style={styles.tile} />
      ))}
    </View>
  );
  return (
    <QueryState query={teams} skeleton={skeleton}>
      {({ items }) => (
        <View style={styles.grid}>
          {items.map((team) => (
            <TeamTile key={team.id} team={team} style={styles.tile} />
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
