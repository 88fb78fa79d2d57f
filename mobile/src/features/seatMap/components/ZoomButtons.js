import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';

/** Zooming for those who can't pinch, and the way back for everyone. */
export function ZoomButtons({ zoom: { view, zoomIn, reset }, spot }) {
  const dimUntilZoomed = useAnimatedStyle(() => ({ opacity: view.get().scale > 1 ? 1 : 0.35 }));
  return (
    <>
      <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={() => zoomIn(spot)} />
      <Animated.View style={dimUntilZoomed}>
        <IconButton icon="fit-to-screen-outline" label="Reset zoom" onPress={reset} />
      </Animated.View>
    </>
  );
}
