import {observer} from 'mobx-react';
import {Platform, StyleSheet, View} from 'react-native';
import {isEmpty} from '../../stores/editor/entry_values';
import {AppText} from '../app_text';
import {useGutterWidth} from '../entry/entry_time';
import {PAGE_MARGIN} from '../theme/metrics';
import {useEditorContext} from './editor_context';
import {EntryInput} from './entry_input';

const Placeholder = observer(() => {
  const {window, loader} = useEditorContext().editor;
  return (
    loader.status === 'ready' &&
    window.rows.length === 1 &&
    isEmpty(window.rows[0].metadata) && (
      <AppText
        aria-hidden
        variant="entry"
        color="secondaryText"
        numberOfLines={1}
        style={styles.placeholder}>
        Write a line
      </AppText>
    )
  );
});

/** Lays the text input over the text of the active row. It is never remounted or reparented. */
export const InputOverlay = observer(() => {
  const {editor, viewport} = useEditorContext();
  const start = PAGE_MARGIN + useGutterWidth();
  return (
    <View
      testID="input-overlay"
      collapsable={false}
      style={[
        styles.overlay,
        {start, ...viewport.inputFrame},
        !editor.editedRow && styles.hidden,
      ]}>
      <Placeholder />
      <EntryInput
        label="Entry"
        isEditable={editor.loader.status !== 'failed'}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    end: PAGE_MARGIN,
    overflow: 'hidden',
    // A textarea that is no flex item is laid out without its ancestors.
    ...(Platform.OS === 'web' && {display: 'block'}),
  },
  // iOS skips a transparent view in hit tests, and disabling its interaction could end the focus.
  hidden: {opacity: 0, ...(Platform.OS !== 'ios' && {pointerEvents: 'none'})},
  placeholder: {position: 'absolute', start: 2, pointerEvents: 'none'},
});
