import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';

/** Choosing and zooming for those who can't tap a shape or pinch, and the way back for everyone. */
export const MapButtons = memo(function MapButtons({ view, onZoomIn, onReset, onOpenList }) {
  const dimUntilZoomed = useAnimatedStyle(() => ({ opacity: view.get().scale > 1 ? 1 : 0.35 }));
  return (
    <>
      {onOpenList && <IconButton icon="format-list-bulleted" label="Section list" onPress={onOpenList} />}
      <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={onZoomIn} />
      <Animated.View style={dimUntilZoomed}>
        <IconButton icon="fit-to-screen-outline" label="Reset zoom" onPress={onReset} />
      </Animated.View>
    </>
  );
});
