import {Image} from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {useImageUri} from './use_image_uri';

/** Fills its parent with `image`, or with the reason why its file cannot be shown. */
export function StoredImage({image, ...imageProps}) {
  const uri = useImageUri(image);
  const [failedUri, setFailedUri] = useState(null);

  if (uri === undefined) {
    return null;
  }
  if (uri === null || uri === failedUri) {
    return (
      <View style={styles.placeholder}>
        <Icon
          icon={image.localPath ? ImageOff : CloudDownload}
          color="secondaryText"
        />
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.2}
          isCentered>
          {image.localPath ? 'Can’t be shown' : 'Not synced yet'}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      source={{uri}}
      recyclingKey={image.id}
      // A disk cache would keep a copy of an image after its deletion.
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      onError={() => setFailedUri(uri)}
      style={styles.image}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: {flex: 1, pointerEvents: 'none'},
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
  },
});
