import { useCallback, useEffect, useRef } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { WHOLE_CHART, panBy, zoomAbout } from './viewport';

const ZOOM_STEP = 2;

/**
 * Pinch, pan and reset. The view lives in shared values, so none of them renders a component. `zoomIn` heads for
 * `target`, a point of the whole chart in fractions of the frame. Without one the middle stays put.
 */
export function useZoom(target) {
  const latestTarget = useRef(target);
  useEffect(() => {
    latestTarget.current = target;
  });

  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue(WHOLE_CHART);
  const pinchStart = useSharedValue(null);
  const dragged = useSharedValue(false);
  const zoomed = useDerivedValue(() => view.get().scale > 1);

  const pinch = usePinchGesture({
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      pinchStart.set({ view: view.get(), focus: { x: focalX, y: focalY } });
    },
    onUpdate: ({ focalX, focalY, scale, numberOfPointers }) => {
      'worklet';
      // The focal point jumps to the finger that is left when the other one lifts.
      if (numberOfPointers < 2) return;
      const start = pinchStart.get();
      view.set(zoomAbout(start.view, frame.get(), scale, start.focus, { x: focalX, y: focalY }));
    },
  });

  const pan = usePanGesture({
    // Until the chart is zoomed, a drag over it scrolls the page.
    enabled: zoomed,
    maxPointers: 1,
    minDistance: 6,
    onBegin: () => {
      'worklet';
      dragged.set(false);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      dragged.set(true);
      view.set(panBy(view.get(), frame.get(), changeX, changeY));
    },
  });

  const zoomIn = useCallback(() => {
    const spot = latestTarget.current;
    const { width, height } = frame.get();
    const { x, y, scale } = view.get();
    const middle = { x: width / 2, y: height / 2 };
    const focus = spot ? { x: x + spot.x * width * scale, y: y + spot.y * height * scale } : middle;
    view.set(withTiming(zoomAbout(view.get(), frame.get(), ZOOM_STEP, focus, middle)));
  }, [frame, view]);

  return {
    view,
    gesture: useSimultaneousGestures(pinch, pan),
    onLayout: ({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height }),
    zoomIn,
    reset: useCallback(() => view.set(withTiming({ ...WHOLE_CHART })), [view]),
    justPanned: useCallback(() => zoomed.get() && dragged.get(), [zoomed, dragged]),
  };
}
