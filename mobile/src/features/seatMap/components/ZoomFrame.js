import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

// A phone turns an SVG into pixels at its layout size. Laid out larger and shrunk, it stays sharp when zoomed.
const OVERSIZE = 2;

export function ZoomFrame({ zoom: { view, gesture, onLayout }, aspectRatio, label, children }) {
  const placement = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale / OVERSIZE }],
      touchAction: scale > 1 ? 'none' : 'auto',
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={[styles.frame, { aspectRatio }]}
      >
        <Animated.View style={[styles.canvas, placement]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden' },
  canvas: {
    position: 'absolute',
    width: `${OVERSIZE * 100}%`,
    height: `${OVERSIZE * 100}%`,
    transformOrigin: 'top left',
  },
});
