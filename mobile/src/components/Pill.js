import { makeStyles, useTheme, withAlpha } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Pill({ label, tone = 'secondary', icon, style }) {
  const styles = useStyles();
  const color = useTheme().tones[tone];
  const tint = { backgroundColor: withAlpha(color, 0.1), borderColor: withAlpha(color, 0.3) };
  return (
    <Row gap="xs" style={[styles.pill, tint, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="small" weight="semiBold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
}));
