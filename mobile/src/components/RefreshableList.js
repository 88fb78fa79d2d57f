import { FlashList } from '@shopify/flash-list';
import { makeStyles } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

/** A screen's list of records that have an `id`. New ones arrive in view, at the top. */
export function RefreshableList({ onRefresh, ...props }) {
  const styles = useStyles();
  const refresh = usePullToRefresh(onRefresh);
  return (
    <FlashList
      {...refresh}
      {...props}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
