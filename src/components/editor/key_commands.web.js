import {createKeyRules} from './key_rules';
import {findOffsetAtPoint, measureCaret} from './text_geometry';

const IME_KEY_CODE = 229;

/** Returns the `keydown` handler of the textarea `input`; it returns true if it consumed the key. */
export function createKeyHandler(context, input) {
  const handleKey = createKeyRules(context, input, {
    measureCaret: (offset, isUpstream) =>
      measureCaret(input, input.value, offset, isUpstream),
    findOffset: (row, point) => findOffsetAtPoint(input, row.entry.text, point),
  });
  return event =>
    !event.isComposing && event.keyCode !== IME_KEY_CODE && handleKey(event);
}
