import { makeStyles, withAlpha } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone = 'default', selected, disabled, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      {...props}
      style={[
        styles.button,
        tone === 'onTeam' && styles.onTeam,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={21} tone={selected ? 'onAccent' : tone} />
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, touchTarget }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  onTeam: { borderWidth: 0, backgroundColor: withAlpha(colors.onAccent, 0.28) },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
