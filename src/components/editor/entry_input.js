import {useIsFocused} from '@react-navigation/native';
import {debounce} from 'es-toolkit/function/debounce';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {reaction} from 'mobx';
import {
  memo,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {AccessibilityInfo, Platform, TextInput} from 'react-native';
import {getMarker} from '../../stores/editor/buffer_text';
import {InputBuffer} from '../../stores/editor/InputBuffer';
import {getDirectionStyle} from '../entry/text_direction';
import {createStylesHook, useTheme} from '../theme/theme';
import {useEditorContext} from './editor_context';
import {KeyCommandArea} from './key_command_area';

// Selection events carry no text, and some of them precede their change event.
const SELECTION_REST_MS = 60;
const TRIM_DELAY_MS = 2000;

/** Creates the input's event handlers, which set its content and the props of its key area. */
function createInputController(editor, setContent, setAreaProps) {
  let handledKeyCount = 0;
  const updateArea = () =>
    setAreaProps({handledKeyCount, marker: getMarker(buffer.text)});
  const buffer = new InputBuffer(editor, content => {
    setContent(content);
    if (content.selection) {
      updateArea();
    }
  });
  let changeSelection = null;
  let isSelectingByKey = false;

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
      const disposeReaction = reaction(
        () => editor.selection.isActive,
        () => (isSelectingByKey = false),
      );
      return () => {
        unsubscribe();
        disposeReaction();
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
    applyKeyCommand(event, handleKey) {
      applySelection.cancel();
      buffer.applyKeyCommand(event, handleKey);
      handledKeyCount = event.keyCount;
      updateArea();
      isSelectingByKey = editor.selection.isActive;
    },
    isSelectingByKey: () => isSelectingByKey,
    handleSelectionChange({nativeEvent: {selection}}) {
      // The event that accompanies a change refers to that change's generation.
      if (!isEqual(selection, changeSelection)) {
        changeSelection = null;
        applySelection(selection);
      }
    },
  };
}

const BufferedInput = memo(({label, isEditable, setAreaProps}) => {
  const styles = useStyles();
  const theme = useTheme();
  const {editor, inputRef, suggestionsRef} = useEditorContext();
  const isScreenFocused = useIsFocused();
  const [content, setContent] = useState({text: ''});
  const [controller] = useState(() =>
    createInputController(editor, setContent, setAreaProps),
  );
  const [autoFocus] = useState(editor.hasCaret);
  const textInputRef = useRef(null);

  useImperativeHandle(
    inputRef,
    () => ({
      // iOS scrolls to an input that takes the focus, so its move to the tapped row mounts first.
      focus: () => requestAnimationFrame(() => textInputRef.current?.focus()),
      blur: () => textInputRef.current.blur(),
      applyKeyCommand: controller.applyKeyCommand,
      isSelectingByKey: controller.isSelectingByKey,
    }),
    [controller],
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

/** The one text input of the page. Its parent clips it to the last line of its `InputBuffer`. */
export const EntryInput = memo(props => {
  const [areaProps, setAreaProps] = useState({handledKeyCount: 0, marker: ''});
  return (
    <KeyCommandArea {...areaProps}>
      <BufferedInput {...props} setAreaProps={setAreaProps} />
    </KeyCommandArea>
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
