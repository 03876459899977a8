import {useIsFocused} from '@react-navigation/native';
import {memo, useLayoutEffect, useRef} from 'react';
import {unstable_createElement as createElement} from 'react-native';
import {hasMousePointer} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {useEditorContext} from './editor_context';
import {bindInputValue, listenToInput} from './input_events';

/** The one text input of the page. Its value is written outside React, so typing renders nothing. */
export const EntryInput = memo(({label, isEditable}) => {
  const styles = useStyles();
  const context = useEditorContext();
  const {editor, inputRef} = context;
  const isEnabled = useIsFocused() && isEditable;
  const wasEnabledRef = useRef(false);

  useLayoutEffect(() => {
    const input = inputRef.current;
    // A closing `Modal` returns the focus with a plain `focus()`, which would scroll to the caret.
    input.focus = HTMLElement.prototype.focus.bind(input, {
      preventScroll: true,
    });
    return bindInputValue(editor, input);
  }, [editor, inputRef]);

  useLayoutEffect(() => {
    if (isEnabled) {
      // Coming back to the note does not raise an on-screen keyboard.
      if (editor.hasCaret && (!wasEnabledRef.current || hasMousePointer())) {
        inputRef.current.focus();
      }
      wasEnabledRef.current = true;
      return listenToInput(context, inputRef.current);
    }
    inputRef.current.blur();
  }, [context, editor, inputRef, isEnabled]);

  return createElement('textarea', {
    ref: inputRef,
    testID: 'entry-input',
    'aria-label': label,
    readOnly: !isEnabled,
    autoCapitalize: 'sentences',
    dir: 'auto',
    rows: 1,
    style: styles.input,
  });
});

const useStyles = createStylesHook(theme => ({
  input: {
    ...theme.typography.entry,
    display: 'block',
    contain: 'strict',
    width: '100%',
    height: '100%',
    margin: 0,
    padding: 0,
    borderWidth: 0,
    overflow: 'hidden',
    resize: 'none',
    backgroundColor: 'transparent',
    color: theme.text,
    caretColor: theme.accent,
    userSelect: 'text',
  },
}));
