import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import X from 'lucide-react-native/icons/x';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {BottomSheet} from '../lazy/gesture_components';
import {hasMousePointer, PAGE_MARGIN} from '../theme/metrics';
import {Dialog} from './dialog';

/**
 * A modal that is open while mounted: a bottom sheet for touch, a centred dialog for a mouse.
 * `children` scroll; `footer` stays visible. `onClose` must unmount it.
 */
export function Sheet({title, footer, onClose, children}) {
  const Container = hasMousePointer() ? Dialog : BottomSheet;
  useEffect(() => {
    if (Container === BottomSheet) {
      Keyboard.dismiss();
    }
  }, [Container]);
  return (
    <Container
      title={title}
      onClose={onClose}
      header={
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            label="Close"
            color="secondaryText"
            onPress={() => onClose()}
          />
        </View>
      }
      footer={<View style={styles.footer}>{footer}</View>}>
      <View style={styles.content}>{children}</View>
    </Container>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_MARGIN,
    paddingRight: 5,
  },
  title: {flex: 1},
  content: {gap: 12, paddingHorizontal: PAGE_MARGIN, paddingVertical: 4},
  footer: {gap: 8, padding: PAGE_MARGIN, paddingTop: 12},
});
