import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { hexagonPath } from './hexagonPath';
import { Icon } from './Icon';

const OUTLINE = hexagonPath(50, 50, 45);

export function HexagonIcon({ icon, tone, color, opacity, size }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={[styles.shape, { opacity }]}>
        <Path d={OUTLINE} fill={color} stroke={color} strokeWidth={10} strokeLinejoin="round" />
      </Svg>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
});
