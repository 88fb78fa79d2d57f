import { useIsOffline } from '../store/useIsOffline';
import { makeStyles } from '../theme';
import { WarningStrip } from './WarningStrip';

export function OfflineBanner({ needsConnection }) {
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <WarningStrip
      role="status"
      icon="wifi-off"
      title="Offline"
      note={needsConnection ? 'Reconnect to continue' : 'Showing what you last saw'}
      style={styles.banner}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
