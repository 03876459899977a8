import {useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useEditorContext} from './editor_context';

/** Wraps the list, and extends the selection while the finger of a long press moves. */
export function PointerArea({children}) {
  const {drag} = useEditorContext();
  const areaRef = useRef(null);
  const stopDrag = () => drag.stop();
  const moveDrag = ({nativeEvent: {pageY}}) =>
    drag.isActive &&
    areaRef.current.measure((x, y, width, height, areaX, areaY) =>
      drag.moveTo(pageY - areaY),
    );
  return (
    <View
      ref={areaRef}
      collapsable={false}
      style={styles.area}
      onTouchStart={stopDrag}
      onTouchMove={moveDrag}
      onTouchEnd={stopDrag}
      onTouchCancel={stopDrag}>
      {children}
    </View>
  );
}

/** The space below the last entry. */
export function PageFooter({style}) {
  const {editor, inputRef} = useEditorContext();
  const startNewLine = () => {
    if (!editor.selection.isActive) {
      editor.moveCaretToEdge(1);
      inputRef.current.focus();
    }
  };
  return (
    <Pressable
      role="button"
      aria-label="New line"
      style={style}
      onPress={startNewLine}
    />
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
