import { View } from 'react-native';
import { useTheme } from '../theme';

export function Stack({ gap = 'md', align, grow, style, ...props }) {
  const { spacing } = useTheme();
  return <View {...props} style={[{ gap: spacing[gap], alignItems: align }, grow && { flex: 1 }, style]} />;
}
