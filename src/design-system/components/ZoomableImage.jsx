import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that content scaled by `scale` still covers a viewport side of `length`. */
function clampOffset(offset, length, scale) {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Returns the transform with `scale` that keeps the content under the focal point in position. */
function zoomTransform(transform, scale, focalX, focalY, {width, height}) {
  'worklet';
  const ratio = scale / transform.scale;
  return {
    scale,
    x: clampOffset((focalX - width / 2) * (1 - ratio) + transform.x * ratio, width, scale),
    y: clampOffset((focalY - height / 2) * (1 - ratio) + transform.y * ratio, height, scale),
  };
}

/** Fills its parent with the image at `uri`. Supports pinch, pan and double tap. */
export default function ZoomableImage({uri, label}) {
  const viewport = useSharedValue({width: 0, height: 0});
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(zoomTransform(transform.get(), scale, focalX, focalY, viewport.get()));
  });

  // At scale 1 a one-finger drag belongs to the parent, which can be a pager.
  const pan = Gesture.Pan()
    .averageTouches(true)
    .manualActivation(true)
    .onTouchesMove(({numberOfTouches}, gestureState) => {
      if (numberOfTouches > 1 || transform.get().scale > 1) {
        gestureState.activate();
      }
    })
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, viewport.get().width, scale),
        y: clampOffset(y + changeY, viewport.get().height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({x, y}) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(zoomTransform(transform.get(), scale, x, y, viewport.get())));
    });

  const transformStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          viewport.set({width: layout.width, height: layout.height})
        }
        style={styles.viewport}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});
