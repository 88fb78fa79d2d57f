import { View } from 'react-native';
import { useIsOffline } from '../store/useIsOffline';
import { makeStyles } from '../theme';
import { LoadFailure } from './LoadFailure';
import { ScrollArea } from './ScrollArea';
import { SkeletonRows } from './SkeletonRows';
import { WarningStrip } from './WarningStrip';

/**
 * Renders a query's data. What was loaded before stays on screen, under a warning, when a later request fails.
 * `padded` is for a screen that leaves scrolling to its list, and `inline` for one part of a screen that has others.
 */
export function QueryState({ query, skeleton = <SkeletonRows />, padded, inline, children }) {
  const styles = useStyles();
  const offline = useIsOffline();
  const failed = query.isError && !query.isFetching;

  if (failed && query.currentData === undefined) {
    const failure = <LoadFailure query={query} inline={inline} />;
    return padded ? <ScrollArea>{failure}</ScrollArea> : failure;
  }

  if (query.data === undefined) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={padded && styles.paddedSkeleton}>
        {skeleton}
      </View>
    );
  }

  return (
    <>
      {failed && !offline && (
        <WarningStrip
          icon="refresh"
          title={query.isFetchNextPageError ? 'The rest didn’t load' : 'May be out of date'}
          note="Tap to retry"
          onPress={() => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
          style={padded && styles.paddedWarning}
        />
      )}
      {children(query.data)}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  paddedSkeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  paddedWarning: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
