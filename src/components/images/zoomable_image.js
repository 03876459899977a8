import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {StoredImage} from './stored_image';
import {
  clampTransform,
  IDENTITY_TRANSFORM,
  zoomTransform,
} from './zoom_transform';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_DISTANCE = 24;
const SWIPE_DISTANCE = 80;
// A swipe counts as far as its release velocity would carry it in this time.
const PROJECTION_SECONDS = 0.1;

/**
 * Fits `image` to the window. A pinch or double tap zooms it, and a drag then pans it. Unzoomed, a
 * horizontal swipe calls `onSwipe` with 1 (next) or -1, and a vertical one or a tap beside the
 * image calls `onDismiss`.
 */
export function ZoomableImage({image, label, onSwipe, onDismiss}) {
  const viewport = useWindowDimensions();
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const hasPinched = useSharedValue(false);
  const fitScale = Math.min(
    1,
    viewport.width / image.width,
    viewport.height / image.height,
  );
  const size = {width: image.width * fitScale, height: image.height * fitScale};

  const animateTransform = target => {
    'worklet';
    transform.set(withTiming(clampTransform(target, size, viewport)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX: x, focalY: y}) => {
      hasPinched.set(true);
      transform.set(
        zoomTransform(transform.get(), scaleChange, {x, y}, viewport),
      );
    })
    .onEnd(() => animateTransform(transform.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => hasPinched.set(false))
    .onChange(({changeX, changeY}) => {
      const {x, y, scale} = transform.get();
      transform.set({x: x + changeX, y: y + changeY, scale});
    })
    .onEnd(({translationX, translationY, velocityX, velocityY}) => {
      const {x, y, scale} = transform.get();
      const momentumX = velocityX * PROJECTION_SECONDS;
      const momentumY = velocityY * PROJECTION_SECONDS;
      animateTransform({x: x + momentumX, y: y + momentumY, scale});
      if (scale > 1 || hasPinched.get()) {
        return;
      }
      const distanceX = translationX + momentumX;
      const distanceY = Math.abs(translationY + momentumY);
      if (Math.abs(distanceX) > Math.max(distanceY, SWIPE_DISTANCE)) {
        scheduleOnRN(onSwipe, -Math.sign(distanceX));
      } else if (distanceY > SWIPE_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_DISTANCE)
    .onEnd(point =>
      animateTransform(
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : zoomTransform(
              IDENTITY_TRANSFORM,
              DOUBLE_TAP_SCALE,
              point,
              viewport,
            ),
      ),
    );

  const backdropTap = Gesture.Tap()
    .maxDistance(TAP_DISTANCE)
    .onEnd(({x, y}) => {
      const isBesideImage =
        Math.abs(2 * x - viewport.width) > size.width ||
        Math.abs(2 * y - viewport.height) > size.height;
      if (isBesideImage && transform.get().scale === 1) {
        scheduleOnRN(onDismiss);
      }
    });

  const taps = Gesture.Exclusive(doubleTap, backdropTap);

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, taps)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.viewport}>
        <Animated.View style={[size, animatedStyle]}>
          <StoredImage
            image={image}
            contentFit="contain"
            allowDownscaling={false}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
