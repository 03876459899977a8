import {Image} from 'expo-image';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {getFlatteningRequest} from '../../stores/images/flatten_image';
import {useStore} from '../store_context';

/** Serves `flattenImage`: draws the image pixel for pixel on a white off-screen view and captures it. */
export const ImageFlatteningHost = observer(() => {
  const {imageCapture} = useStore().services;
  const viewRef = useRef(null);
  const request = getFlatteningRequest();
  if (!request) {
    return null;
  }
  const {image, resolve, reject} = request;
  const size = {
    width: image.width / PixelRatio.get(),
    height: image.height / PixelRatio.get(),
  };
  const captureView = () =>
    imageCapture
      .captureView(viewRef.current)
      .then(file => resolve(file.uri), reject);

  return (
    <View
      key={image.uri}
      ref={viewRef}
      testID="flattening-view"
      aria-hidden
      collapsable={false}
      style={[styles.canvas, size]}>
      <Image
        testID="flattening-image"
        source={{uri: image.uri}}
        cachePolicy="none"
        contentFit="fill"
        onDisplay={captureView}
        onError={reject}
        style={size}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {position: 'absolute', top: '200%', backgroundColor: '#FFFFFF'},
});
