import { View } from 'react-native';
import { useTheme } from '../theme';

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }) {
  const { spacing } = useTheme();
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, style]} />;
}
