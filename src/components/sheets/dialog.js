import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {FORM_MAX_WIDTH, PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {SheetToastHost} from './sheet_toast_host';

export function Dialog({title, header, footer, onClose, children}) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onClose()}>
      <View style={styles.container}>
        <View style={styles.backdrop} onClick={() => onClose()} />
        <View style={styles.dialog}>
          {header}
          <ScrollView>{children}</ScrollView>
          {footer}
        </View>
        <SheetToastHost />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(theme => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: PAGE_MARGIN,
  },
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.4)'},
  dialog: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    maxHeight: '100%',
    paddingTop: 8,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
    boxShadow: '0 16px 48px rgba(0, 0, 0, 0.25)',
  },
}));
