import { useIsOffline } from '../store/useIsOffline';
import { makeStyles, withAlpha } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row accessible role="status" aria-live="polite" justify="center" wrap style={styles.banner}>
      <Icon name="wifi-off" size={16} tone="warning" />
      <Text variant="caption" weight="bold" tone="warning">
        Offline
      </Text>
      <Text variant="caption" tone="warning">
        Showing what you last saw
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  banner: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: withAlpha(colors.warning, 0.12),
  },
}));
