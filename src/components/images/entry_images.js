import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {Touchable} from '../controls/touchable';
import {ImageViewer} from '../lazy/gesture_components';
import {createStylesHook} from '../theme/theme';
import {StoredImage} from './stored_image';

/**
 * Thumbnails of `images`. A press opens the viewer, or calls `onPress` if that is given. With
 * `onRemove(image)`, the viewer offers removal.
 */
export function EntryImages({images, onRemove, onPress, onLongPress}) {
  const styles = useStyles();
  const [viewedId, setViewedId] = useState(null);
  const viewedIndex = images.findIndex(image => image.id === viewedId);

  const openViewer = imageId => {
    Keyboard.dismiss();
    setViewedId(imageId);
  };

  if (viewedId !== null && viewedIndex < 0) {
    setViewedId(null);
  }
  if (images.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          testID="entry-image"
          aria-label={`Image ${index + 1} of ${images.length}`}
          radius={10}
          onPress={onPress ?? (() => openViewer(image.id))}
          onLongPress={onLongPress}
          style={styles.thumbnail}>
          <StoredImage image={image} contentFit="cover" />
          <View style={styles.outline} />
        </Touchable>
      ))}
      {viewedIndex >= 0 && (
        <ImageViewer
          images={images}
          index={viewedIndex}
          onChangeIndex={index => setViewedId(images[index].id)}
          onRemove={onRemove}
          onClose={() => setViewedId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingTop: 8,
    paddingBottom: 4,
    pointerEvents: 'box-none',
  },
  thumbnail: {
    width: 120,
    maxWidth: '47%',
    height: 90,
    overflow: 'hidden',
    backgroundColor: theme.surface,
  },
  // Separates an image from a page of the same colour.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.text,
    opacity: 0.1,
  },
}));
