import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme, withAlpha } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'default', danger: 'danger', link: 'accent' };

export function Button({
  title,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  round,
  style,
  ...props
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = disabled ? 'secondary' : TONES[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        disabled && variant !== 'link' ? styles.disabled : styles[variant],
        compact && styles.compact,
        round && styles.round,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        variant={compact || variant === 'link' ? 'strong' : 'heading'}
        weight="semiBold"
        tone={tone}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadows, touchTarget }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    minWidth: touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.glow },
  secondary: { borderWidth: 1, borderColor: colors.border },
  danger: {
    borderWidth: 1,
    borderColor: withAlpha(colors.danger, 0.3),
    backgroundColor: withAlpha(colors.danger, 0.1),
  },
  link: { minHeight: touchTarget, paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.skeleton },
  compact: { minHeight: touchTarget, paddingHorizontal: spacing.lg },
  round: { borderRadius: radius.round },
  title: { flexShrink: 1 },
}));
