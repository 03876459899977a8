import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {attachImages} from '../../stores/editor/image_edits';
import {importImages} from '../../stores/images/import_images';
import {ImageDropTarget} from '../images/image_drop_target';
import {useEditorContext} from './editor_context';
import {listenToPointer} from './pointer_events';

/** Wraps the list, and handles the mouse, touches and dropped files for all of its rows. */
export function PointerArea({children}) {
  const context = useEditorContext();
  const {editor} = context;
  const areaRef = useRef(null);
  useEffect(() => listenToPointer(context, areaRef.current), [context]);
  return (
    <View ref={areaRef} style={styles.area}>
      {children}
      <ImageDropTarget
        isEnabled={useIsFocused()}
        onFiles={files =>
          attachImages(editor, options =>
            importImages(editor.store, files, options),
          )
        }
      />
    </View>
  );
}

/** The space below the last entry. */
export const PageFooter = View;

const styles = StyleSheet.create({area: {flex: 1, userSelect: 'none'}});
