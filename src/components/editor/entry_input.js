import {useIsFocused} from '@react-navigation/native';
import {debounce, isEqual} from 'es-toolkit';
import {
  memo,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {AccessibilityInfo, Platform, TextInput} from 'react-native';
import {InputBuffer} from '../../stores/editor/InputBuffer';
import {getDirectionStyle} from '../entry/text_direction';
import {createStylesHook, useTheme} from '../theme/theme';
import {useEditorContext} from './editor_context';

// Selection events carry no text, and some of them precede their change event.
const SELECTION_REST_MS = 60;
const TRIM_DELAY_MS = 2000;

/** Creates the input's event handlers, which report what it must show to `setContent`. */
function createInputController(editor, setContent) {
  const buffer = new InputBuffer(editor, setContent);
  let changeSelection = null;

  const applySelection = debounce(
    selection => buffer.applySelection(selection),
    SELECTION_REST_MS,
  );
  const trimBuffer = debounce(() => {
    if (buffer.hasHiddenLines && editor.activeRow.entry.text === '') {
      buffer.writeGeneration();
    }
  }, TRIM_DELAY_MS);

  return {
    connect() {
      buffer.writeGeneration();
      const unsubscribe = editor.subscribe(() => {
        applySelection.cancel();
        buffer.synchronize();
      });
      return () => {
        unsubscribe();
        applySelection.cancel();
        trimBuffer.cancel();
      };
    },
    async handleChange({nativeEvent: {text, selection}}) {
      changeSelection = selection;
      applySelection.cancel();
      buffer.applyChange(text, selection?.end ?? text.length);
      trimBuffer();
      // A screen reader would read the hidden lines as part of the entry.
      if (
        text.endsWith('\n') &&
        (await AccessibilityInfo.isScreenReaderEnabled())
      ) {
        trimBuffer.flush();
      }
    },
    handleSelectionChange({nativeEvent: {selection}}) {
      // The event that accompanies a change refers to that change's generation.
      if (!isEqual(selection, changeSelection)) {
        changeSelection = null;
        applySelection(selection);
      }
    },
  };
}

/** The one text input of the page. Its parent clips it to the last line of its `InputBuffer`. */
export const EntryInput = memo(({label, isEditable}) => {
  const styles = useStyles();
  const theme = useTheme();
  const {editor, inputRef, suggestionsRef} = useEditorContext();
  const isScreenFocused = useIsFocused();
  const [content, setContent] = useState({text: ''});
  const [controller] = useState(() =>
    createInputController(editor, setContent),
  );
  const [autoFocus] = useState(editor.hasCaret);
  const textInputRef = useRef(null);

  useImperativeHandle(
    inputRef,
    () => ({
      // iOS scrolls to an input that takes the focus, so its move to the tapped row mounts first.
      focus: () => requestAnimationFrame(() => textInputRef.current?.focus()),
      blur: () => textInputRef.current.blur(),
    }),
    [],
  );

  useLayoutEffect(() => controller.connect(), [controller]);

  // `TextInput` has sent the selection by now. Left in place, it would undo the user's next move.
  useLayoutEffect(() => {
    if (content.selection) {
      setContent(latest => (latest === content ? {text: latest.text} : latest));
    }
  }, [content]);

  useEffect(() => {
    if (!isScreenFocused) {
      inputRef.current.blur();
    }
  }, [isScreenFocused, inputRef]);

  return (
    <TextInput
      ref={textInputRef}
      testID="entry-input"
      aria-label={label}
      autoFocus={autoFocus}
      editable={isEditable}
      multiline
      scrollEnabled={false}
      submitBehavior="newline"
      textBreakStrategy="simple"
      disableFullscreenUI
      importantForAutofill="no"
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      cursorColor={theme.accent}
      selectionHandleColor={theme.accent}
      // Android draws this colour behind selected text without making it translucent.
      selectionColor={theme.accent + (Platform.OS === 'android' ? '55' : '')}
      underlineColorAndroid="transparent"
      value={content.text}
      selection={content.selection}
      onChange={controller.handleChange}
      onSelectionChange={controller.handleSelectionChange}
      onFocus={() => editor.showCaret()}
      onBlur={() => suggestionsRef.current?.dismiss()}
      style={[styles.input, getDirectionStyle(editor.activeRow.entry.text)]}
    />
  );
});

const useStyles = createStylesHook(theme => ({
  input: {
    ...theme.typography.entry,
    position: 'absolute',
    bottom: 0,
    width: '100%',
    padding: 0,
    // Without it, iOS gives a multiline input a top inset.
    paddingTop: 0,
    textAlignVertical: 'bottom',
    color: theme.text,
  },
}));
