import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {APP_THEMES, ThemeContext} from '../theme/theme';
import {ZoomableImage} from './zoomable_image';

const KEY_STEPS = {ArrowLeft: -1, ArrowRight: 1};

// React events bubble from a modal to the row that rendered it.
const stopPropagation = event => event.stopPropagation();
const EVENT_BOUNDARY_PROPS = {
  onStartShouldSetResponder: () => true,
  onClick: stopPropagation,
  onMouseDown: stopPropagation,
  onPointerDown: stopPropagation,
};

/** Shows `images[index]` over the whole screen, on black in every theme. */
export default function ImageViewer({
  images,
  index,
  onChangeIndex,
  onRemove,
  onClose,
}) {
  const insets = useSafeAreaInsets();
  const image = images[index];
  const position = `${index + 1} of ${images.length}`;

  const stepImage = step => {
    if (images[index + step]) {
      onChangeIndex(index + step);
    }
  };

  // The buttons wrap around, because a button that became disabled would lose the focus.
  const renderStepButton = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      onPress={() =>
        onChangeIndex((index + step + images.length) % images.length)
      }
    />
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Image viewer"
      onRequestClose={onClose}>
      <ThemeContext value={APP_THEMES.dark}>
        <StatusBar barStyle="light-content" />
        <View
          testID="image-viewer"
          // A click on the image keeps the focus here, for the arrow keys.
          tabIndex={-1}
          onKeyDown={event => stepImage(KEY_STEPS[event.key])}
          style={styles.viewer}
          {...EVENT_BOUNDARY_PROPS}>
          <View style={[styles.controls, insets]}>
            <View style={styles.header}>
              <IconButton
                icon={X}
                label="Close"
                onPress={onClose}
                style={styles.control}
              />
              {onRemove && (
                <IconButton
                  icon={Trash}
                  label="Remove image"
                  onPress={() => {
                    onClose();
                    onRemove(image);
                  }}
                  style={styles.control}
                />
              )}
            </View>
            {images.length > 1 && (
              <View style={[styles.control, styles.pager]}>
                {renderStepButton(-1, ChevronLeft, 'Previous image')}
                <AppText
                  aria-live="polite"
                  variant="detail"
                  style={styles.position}>
                  {position}
                </AppText>
                {renderStepButton(1, ChevronRight, 'Next image')}
              </View>
            )}
          </View>
          <GestureHandlerRootView>
            <ZoomableImage
              key={image.id}
              image={image}
              label={`Image ${position}`}
              onSwipe={stepImage}
              onDismiss={onClose}
            />
          </GestureHandlerRootView>
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, overflow: 'hidden', backgroundColor: '#000000'},
  controls: {
    position: 'absolute',
    zIndex: 1,
    justifyContent: 'space-between',
    padding: 12,
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  control: {backgroundColor: 'rgba(38, 38, 38, 0.85)'},
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 4,
    borderRadius: TOUCH_TARGET_SIZE,
  },
  position: {fontVariant: ['tabular-nums']},
});
