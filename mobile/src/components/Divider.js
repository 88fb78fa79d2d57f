import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../theme';

export function Divider({ dashed, style }) {
  const { colors } = useTheme();
  if (!dashed) return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
  // iOS can't dash one side of a border.
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.border} strokeWidth={1.5} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}
