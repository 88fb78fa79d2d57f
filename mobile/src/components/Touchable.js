import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

export function Touchable({ style, ...props }) {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 80 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 140 }))}
      style={[style, pressed]}
    />
  );
}
