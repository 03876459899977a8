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
const SWIPE_DISTANCE = 80;
// A swipe counts as far as its release velocity would carry it in this time.
const PROJECTION_SECONDS = 0.1;

/**
 * Fits `image` to the window. A pinch or double tap zooms it, and a drag then pans it. Unzoomed, a
 * horizontal swipe calls `onSwipe` with 1 (next) or -1, and a vertical one calls `onDismiss`.
 */
export function ZoomableImage({image, label, onSwipe, onDismiss}) {
  const viewport = useWindowDimensions();
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const hasPinched = useSharedValue(false);
  const fitScale = Math.min(
    viewport.width / image.width,
    viewport.height / image.height,
  );
  const size = {width: image.width * fitScale, height: image.height * fitScale};

  const animateTransform = target => {
    'worklet';
    transform.set(withTiming(clampTransform(target, size, viewport)));
  };

  const pinch = Gesture.Pinch()
    .withTestId('image-pinch')
    .onChange(({scaleChange, focalX: x, focalY: y}) => {
      hasPinched.set(true);
      transform.set(
        zoomTransform(transform.get(), scaleChange, {x, y}, viewport),
      );
    })
    .onEnd(() => animateTransform(transform.get()));

  const pan = Gesture.Pan()
    .withTestId('image-pan')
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
    .maxDistance(24)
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

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.fill}>
        <Animated.View style={[styles.fill, animatedStyle]}>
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

const styles = StyleSheet.create({fill: {flex: 1}});
