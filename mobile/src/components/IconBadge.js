import { View } from 'react-native';
import { makeStyles, useTheme, withAlpha } from '../theme';
import { Icon } from './Icon';

export function IconBadge({ icon, tone = 'default', size = 40 }) {
  const styles = useStyles();
  const color = useTheme().tones[tone];
  const tint = { backgroundColor: withAlpha(color, 0.08), borderColor: withAlpha(color, 0.16) };
  return (
    <View style={[styles.badge, tone === 'accent' ? styles.accent : tint, { width: size, height: size }]}>
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round, borderWidth: 1 },
  accent: { backgroundColor: withAlpha(colors.accent, 0.15), borderColor: withAlpha(colors.accent, 0.3) },
}));
