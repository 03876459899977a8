import {reaction} from 'mobx';
import {diffText} from '../../stores/editor/text_diff';
import {createKeyHandler, mergeAtEdge} from './key_commands';

const NAVIGATION_KEY_PATTERN = /^(Arrow|Page|Home$|End$)/;
const EDITING_KEY_PATTERN = /^(\S|Backspace|Delete)$/u;

/** Tells whether a key that was pressed outside the input is meant for the note. */
function isKeyForNote(editor, {key, target, ctrlKey, metaKey}) {
  if (
    target.matches('input, textarea') ||
    document.querySelector('[aria-modal="true"]')
  ) {
    return false;
  }
  if (NAVIGATION_KEY_PATTERN.test(key)) {
    return target === document.body || editor.selection.isActive;
  }
  if (ctrlKey || metaKey) {
    return /^[acvxyz]$/i.test(key);
  }
  if (editor.selection.isActive) {
    return key === 'Escape' || EDITING_KEY_PATTERN.test(key);
  }
  return (
    editor.hasCaret &&
    (EDITING_KEY_PATTERN.test(key) ||
      (target === document.body && (key === 'Enter' || key === ' ')))
  );
}

/** Keeps the textarea `input` equal to the active entry. Returns the function that stops it. */
export function bindInputValue(editor, input) {
  const writeInput = () => {
    const {start, end} = editor.caret;
    // Writing an equal value or selection would end an IME composition.
    if (input.value !== editor.activeRow.entry.text) {
      input.value = editor.activeRow.entry.text;
    }
    if (input.selectionStart !== start || input.selectionEnd !== end) {
      input.setSelectionRange(start, end);
    }
  };
  writeInput();
  const subscriptions = [
    editor.subscribe(writeInput),
    // Otherwise typing would replace text whose selection is hidden.
    reaction(
      () => editor.selection.isActive,
      isActive =>
        isActive && editor.trackCaret(input.selectionEnd, input.selectionEnd),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/**
 * Translates the events of the textarea `input` into edits. The editor and the textarea change
 * within the event, so that no burst of keys can meet a stale value. Returns the function that
 * removes the listeners.
 */
export function listenToInput(context, input) {
  const {editor} = context;
  const handleKey = createKeyHandler(context, input);
  const trackCaret = () =>
    editor.trackCaret(input.selectionStart, input.selectionEnd);
  const insertText = text => editor.replaceText({...editor.caret, text});

  function handleBeforeInput({inputType, isComposing}) {
    if (inputType === 'insertLineBreak' || inputType === 'insertParagraph') {
      insertText('\n');
    } else if (inputType === 'historyUndo') {
      editor.undo();
    } else if (inputType === 'historyRedo') {
      editor.redo();
    } else {
      // Android keyboards report no usable key code.
      const direction = /^delete.+(Back|For)ward$/.exec(inputType)?.[1];
      return (
        direction &&
        !isComposing &&
        mergeAtEdge(editor, input, direction === 'Back' ? -1 : 1)
      );
    }
    return true;
  }

  const inputListeners = {
    beforeinput(event) {
      trackCaret();
      if (event.cancelable && handleBeforeInput(event)) {
        event.preventDefault();
      }
    },
    input() {
      const {value, selectionStart, selectionEnd} = input;
      const {activeRow} = editor;
      editor.replaceText({
        ...diffText(activeRow.entry.text, value, selectionEnd),
        selection: {start: selectionStart, end: selectionEnd},
      });
    },
    // The textarea would lay out the whole of a paste that is then split or refused.
    paste(event) {
      const text = event.clipboardData.getData('text/plain');
      event.preventDefault();
      if (text !== '') {
        trackCaret();
        editor.replaceText({...editor.caret, text, isPaste: true});
      }
    },
    focus() {
      if (!editor.hasCaret && !editor.selection.isActive) {
        editor.showCaret();
      }
    },
    blur: () => context.suggestionsRef.current?.dismiss(),
  };

  const documentListeners = {
    keydown(event) {
      if (event.target !== input) {
        if (!isKeyForNote(editor, event)) {
          return;
        }
        input.focus({preventScroll: true});
      }
      trackCaret();
      if (handleKey(event)) {
        event.preventDefault();
      }
    },
    selectionchange() {
      if (document.activeElement === input) {
        trackCaret();
      }
    },
  };

  const controller = new AbortController();
  for (const [type, listener] of Object.entries(inputListeners)) {
    input.addEventListener(type, listener, controller);
  }
  for (const [type, listener] of Object.entries(documentListeners)) {
    document.addEventListener(type, listener, controller);
  }
  return () => controller.abort();
}
