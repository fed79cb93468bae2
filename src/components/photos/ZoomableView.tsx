import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampTransform,
  MIN_ZOOM_SCALE,
  type Size,
  scaleTransform,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const DRAG_MIN_DISTANCE = 10;

export interface ZoomProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomableViewProps extends PropsWithChildren<ZoomProps> {
  frameSize: Size;
  photoSize: Size;
}

/** Zooms on a pinch or a double tap, and pans while zoomed. `ScrollView` zooms only on iOS. */
export function ZoomableView({
  frameSize,
  photoSize,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const scale = useSharedValue(MIN_ZOOM_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getTransform(): ZoomTransform {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  }

  function setTransform(transform: ZoomTransform): void {
    'worklet';
    const clamped = clampTransform(transform, photoSize, frameSize);
    scale.set(clamped.scale);
    offsetX.set(clamped.x);
    offsetY.set(clamped.y);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      setTransform(scaleTransform(getTransform(), scaleChange, { x, y }, frameSize)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > MIN_ZOOM_SCALE));

  // Unzoomed, one finger belongs to the pager, and a second one takes the touch from it at once.
  const pan = Gesture.Pan()
    .minPointers(isZoomed ? 1 : 2)
    .minDistance(isZoomed ? DRAG_MIN_DISTANCE : 0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform({ scale: scale.get(), x: offsetX.get() + changeX, y: offsetY.get() + changeY }),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const factor = (isZoomed ? MIN_ZOOM_SCALE : DOUBLE_TAP_SCALE) / scale.get();
      const scaled = scaleTransform(getTransform(), factor, { x, y }, frameSize);
      const target = clampTransform(scaled, photoSize, frameSize);
      scale.set(withTiming(target.scale));
      offsetX.set(withTiming(target.x));
      offsetY.set(withTiming(target.y));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View collapsable={false} style={[styles.frame, frameSize]}>
        <Animated.View style={zoomStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
