import { makeStyles, withAlpha } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone = 'default', disabled, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      {...props}
      style={[styles.button, tone === 'onTeam' && styles.onTeam, disabled && styles.disabled]}
    >
      <Icon name={icon} size={21} tone={tone} />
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
  disabled: { opacity: 0.4 },
}));
