import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, sizes } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import {
  FITTED_ZOOM,
  MAX_SCALE,
  panZoom,
  scaleZoom,
  toggleZoom,
  type Point,
  type Zoom,
  type ZoomBounds,
} from './zoom';

function animateToggle(zoom: SharedValue<Zoom>, focus: Point, bounds: ZoomBounds): void {
  'worklet';
  const target = toggleZoom(zoom.get(), focus, bounds);
  zoom.set(withTiming({ ...target }, { duration: motion.normalMs }));
}

function useZoomGesture(zoom: SharedValue<Zoom>, bounds: ZoomBounds) {
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, bounds));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      animateToggle(zoom, { x, y }, bounds);
    },
  });
  return useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap);
}

/** Fills its parent. A pinch, a double tap or the button zooms, and a drag pans. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const bounds = { viewportWidth: viewport.width, viewportHeight: viewport.height, aspectRatio };
  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  const zoom = useSharedValue(FITTED_ZOOM);
  const gesture = useZoomGesture(zoom, bounds);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => current !== previous && scheduleOnRN(setIsZoomed, current),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / MAX_SCALE }] };
  });

  // On Android a modal is a window of its own, which the app's root view does not reach.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture}>
        <View onLayout={event => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
          <Animated.View style={[styles.canvas, zoomStyle]}>
            <Image
              aria-label={label}
              source={{ uri }}
              onLoad={() => Image.getSize(uri, (width, height) => setAspectRatio(width / height))}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <IconButton
          icon={isZoomed ? 'magnifying-glass-minus' : 'magnifying-glass-plus'}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => animateToggle(zoom, center, bounds)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const CANVAS_INSET = `${(1 - MAX_SCALE) * 50}%` as const;

const styles = StyleSheet.create({
  root: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  // Phones decode an image at its layout size, so it is laid out fully zoomed and scaled down.
  canvas: {
    position: 'absolute',
    top: CANVAS_INSET,
    right: CANVAS_INSET,
    bottom: CANVAS_INSET,
    left: CANVAS_INSET,
    pointerEvents: 'none',
  },
  button: { position: 'absolute', right: sizes.gutter, bottom: sizes.gutter },
});
