import {reaction} from 'mobx';
import {MAX_ENTRY_LENGTH} from '../../../common/limits';
import {diffText} from '../../stores/editor/text_diff';
import {hasMousePointer} from '../theme/metrics';
import {createKeyHandler} from './key_commands';
import {mergeAtEdge} from './key_rules';

const NAVIGATION_KEY_PATTERN = /^(Arrow|Page|Home$|End$)/;
const CHARACTER_KEY_PATTERN = /^\S$/u;
const SELECTION_KEYS = ['Escape', 'Backspace', 'Delete'];
const EDITING_KEYS = ['Enter', ' ', 'Backspace', 'Delete'];

const isTypingKey = event =>
  event.key?.length === 1 && !event.ctrlKey && !event.metaKey;

const isDialogOpen = () =>
  document.querySelector('[aria-modal="true"]') !== null;

const stopPropagation = event => event.stopPropagation();
const stopTypingKey = event => isTypingKey(event) && event.stopPropagation();

/** Tells whether a key that was pressed outside the input is meant for the note. */
function isKeyForNote(editor, {key, target, ctrlKey, metaKey}) {
  if (target.matches('input, textarea') || isDialogOpen()) {
    return false;
  }
  if (NAVIGATION_KEY_PATTERN.test(key)) {
    return target === document.body || editor.selection.isActive;
  }
  if (ctrlKey || metaKey) {
    return /^[acvxyz]$/i.test(key);
  }
  if (editor.selection.isActive && SELECTION_KEYS.includes(key)) {
    return true;
  }
  return (
    editor.hasCaret &&
    (CHARACTER_KEY_PATTERN.test(key) ||
      (target === document.body && EDITING_KEYS.includes(key)))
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
  let compositionCount = 0;
  // Splitting the entry would end a composition, so one beyond the limit is applied when it ends.
  const exceedsLimit = () =>
    compositionCount > 0 && input.textLength > MAX_ENTRY_LENGTH;
  const trackCaret = () =>
    !exceedsLimit() &&
    editor.trackCaret(input.selectionStart, input.selectionEnd);

  function applyValue(compositionId) {
    const {value, selectionStart, selectionEnd} = input;
    const change = diffText(editor.activeRow.entry.text, value, selectionEnd);
    editor.replaceText(change, {
      selection: {start: selectionStart, end: selectionEnd},
      compositionId,
    });
  }

  function insertText(text, options) {
    if (editor.pendingMove) {
      editor.pendingMove.then(() => insertText(text, options));
    } else {
      editor.replaceText({...editor.caret, text}, options);
    }
  }

  function handleBeforeInput({inputType, isComposing, data}) {
    if (inputType === 'insertLineBreak' || inputType === 'insertParagraph') {
      insertText('\n');
    } else if (editor.pendingMove) {
      insertText(data ?? '');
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

  // React listens to every event of a keystroke twice at its root, for a fifth of the keystroke's
  // CPU time. So these listeners capture on `window` and stop the events of plain typing there.
  const inputListeners = {
    keydown: stopTypingKey,
    keypress: stopPropagation,
    textInput: stopPropagation,
    keyup: stopTypingKey,
    beforeinput(event) {
      event.stopPropagation();
      trackCaret();
      if (event.cancelable && handleBeforeInput(event)) {
        event.preventDefault();
      }
    },
    input(event) {
      event.stopPropagation();
      if (!event.isComposing) {
        applyValue();
      } else if (!exceedsLimit()) {
        applyValue(compositionCount);
      }
    },
    compositionstart: () => compositionCount++,
    compositionend: () => exceedsLimit() && applyValue(),
    selectionchange(event) {
      event.stopPropagation();
      trackCaret();
    },
    // The textarea would lay out the whole of a paste that is then split or refused.
    paste(event) {
      const text = event.clipboardData.getData('text/plain');
      event.preventDefault();
      if (text !== '') {
        trackCaret();
        insertText(text, {isPaste: true});
      }
    },
    focus() {
      if (!editor.hasCaret && !editor.selection.isActive) {
        editor.showCaret();
      }
    },
    blur() {
      trackCaret();
      context.suggestionsRef.current?.dismiss();
    },
  };

  function handleKeyDown(event) {
    if (event.target !== input) {
      if (!isKeyForNote(editor, event)) {
        return;
      }
      input.focus();
    }
    trackCaret();
    if (!editor.pendingMove && handleKey(event)) {
      event.preventDefault();
    }
  }

  // A button that disappears when clicked, such as Undo, leaves the focus nowhere.
  function restoreFocus() {
    if (
      document.activeElement === document.body &&
      editor.hasCaret &&
      hasMousePointer() &&
      !isDialogOpen()
    ) {
      input.focus();
    }
  }

  const controller = new AbortController();
  const options = {capture: true, signal: controller.signal};
  const {paste, ...capturingListeners} = inputListeners;
  for (const [type, listener] of Object.entries(capturingListeners)) {
    window.addEventListener(
      type,
      event => event.target === input && listener(event),
      options,
    );
  }
  // A paste of images is consumed on `window` before it gets here.
  input.addEventListener('paste', paste, options);
  document.addEventListener('keydown', handleKeyDown, options);
  // Safari reports the selection changes of a textarea on the document.
  document.addEventListener(
    'selectionchange',
    () => document.activeElement === input && trackCaret(),
    options,
  );
  window.addEventListener('click', () => setTimeout(restoreFocus), options);
  return () => controller.abort();
}
