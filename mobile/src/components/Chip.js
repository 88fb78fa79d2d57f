import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'default';
  return (
    <Touchable
      role={role}
      aria-label={String(label)}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      {...props}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <Row gap="xs" justify="center" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" weight="semiBold" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, touchTarget }) => ({
  target: { minHeight: touchTarget, minWidth: touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
