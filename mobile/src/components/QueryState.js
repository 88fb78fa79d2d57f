import { View } from 'react-native';
import { makeStyles } from '../theme';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

/** Renders a query's data. What was loaded before stays on screen when a later refresh fails. */
export function QueryState({ query, skeleton = <SkeletonRows />, padded, children }) {
  const styles = useStyles();
  if (query.isError && !query.isFetching && query.currentData === undefined) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title="We couldn’t load this"
        message={query.error.message}
        action={{ title: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }

  if (query.data !== undefined) return children(query.data);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={padded && styles.padded}>
      {skeleton}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  padded: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
