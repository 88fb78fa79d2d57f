import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Slides into place on mount, starting `from` points lower (or higher, when negative). */
export function SlideIn({ from, style, ...props }) {
  const offset = useSharedValue(from);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 200, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return <Animated.View {...props} style={[style, slide]} />;
}
