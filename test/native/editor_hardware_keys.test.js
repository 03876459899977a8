import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {FakeNativeInput} from '../fakes/native_text_input';
import {
  changeInput,
  getEntryRows,
  readRowTexts,
} from '../support/native_editor';
import {buildEntries} from '../support/records';
import {advanceTime, renderApp, seedRecords} from '../support/render_app';

const getArea = () => screen.getByTestId('key-command-area');

/** The native input inside the key command view, for entries of one line. */
class FakeKeyboard {
  input = new FakeNativeInput(changeInput);
  props = null;
  keyCount = 0;

  /** Mounts the writes and the props that JavaScript has sent. */
  async deliverUpdates() {
    await advanceTime();
    this.input.deliverWrites();
    this.props = getArea().props;
  }

  pressKey(chord) {
    const {input} = this;
    const {text, selection} = input;
    const {start, end} = selection;
    const key = chord.split('+').at(-1);
    const shiftKey = chord.includes('Shift+');
    const metaKey = chord.includes('Meta+');
    const isAtEdge =
      start === end && (end === text.length || text[start - 1] === '\n');
    const {bindings, handledKeyCount, textPrefix} = this.props;
    const isStale =
      this.keyCount !== handledKeyCount || !text.startsWith(textPrefix);
    const isBound = bindings.some(
      binding =>
        binding.key === key &&
        binding.shiftKey === shiftKey &&
        binding.metaKey === metaKey &&
        (isStale || binding.position !== 'edge' || isAtEdge),
    );
    if (isBound) {
      const keyCount = ++this.keyCount;
      fireEvent(getArea(), 'keyCommand', {
        nativeEvent: {keyCount, key, shiftKey, metaKey, text, start, end},
      });
    } else if (key === 'Backspace') {
      input.pressBackspace();
    } else if (key === 'Delete') {
      input.replaceText('', {start, end: end + 1});
    } else if (chord.length === 1) {
      input.replaceText(key);
    } else {
      throw new Error(`No binding matches ${chord}`);
    }
    input.deliverEvents();
  }

  /** Presses the space-separated `chords`. With `isDelayed`, no update mounts between them. */
  async pressKeys(chords, {isDelayed = false} = {}) {
    for (const chord of chords.split(' ')) {
      this.pressKey(chord);
      await (isDelayed ? advanceTime() : this.deliverUpdates());
    }
    await this.deliverUpdates();
  }
}

/** Opens a note of `texts` with the caret on its empty last line. */
async function openNote(texts = ['one', 'two']) {
  const keyboard = new FakeKeyboard();
  const {render} = TextInput.prototype;
  renderSpy = jest
    .spyOn(TextInput.prototype, 'render')
    .mockImplementation(function () {
      const {value: text, selection} = this.props;
      keyboard.input.queueWrite({text, selection});
      return render.call(this);
    });
  await seedRecords({entries: buildEntries(texts)});
  await renderApp();
  fireEvent.press((await screen.findAllByText(/\d entr/))[0]);
  await advanceTime(200);
  await keyboard.deliverUpdates();
  return keyboard;
}

let renderSpy;
afterEach(() => renderSpy.mockRestore());

// The first keys mount one by one. `x` and `y` show where the caret is.
const SEQUENCES = [
  ['ArrowUp ArrowUp', 'ArrowDown x y', ['one', 'xytwo']],
  ['ArrowUp', 'ArrowLeft x ArrowRight y', ['onex', 'ytwo']],
  ['ArrowUp', 'ArrowLeft ArrowLeft x y Backspace', ['onxe', 'two']],
  ['ArrowUp ArrowLeft', 'ArrowUp x', ['xone', 'two']],
  ['ArrowUp ArrowLeft', 'Delete Delete x', ['onextwo']],
  ['ArrowUp ArrowLeft Delete', 'Meta+z x', ['onex', 'two']],
  ['ArrowUp Backspace', 'Meta+z Shift+Meta+z x', ['one xtwo']],
  ['ArrowUp', 'Meta+a x y', ['one', 'xy']],
  ['ArrowUp Meta+a', 'Meta+a t', ['one', 'twot']],
  ['ArrowUp Meta+a Meta+a', 'Backspace x y', ['xy']],
  ['ArrowUp Shift+ArrowUp', 'Escape x y Backspace', ['one', 'xtwo']],
  ['ArrowUp ArrowUp Shift+ArrowDown', 'ArrowRight x', ['one', 'twox']],
  ['ArrowLeft', 'Shift+ArrowUp Backspace x', ['x']],
];

describe.each([false, true])('with delayed updates: %s', isDelayed => {
  test.each(SEQUENCES)('%s, then %s', async (setup, chords, expected) => {
    const keyboard = await openNote();
    await keyboard.pressKeys(setup);
    await keyboard.pressKeys(chords, {isDelayed});
    expect(readRowTexts()).toEqual(expected);
  });
});

test('a composition that starts before a write is applied continues at the new caret', async () => {
  const keyboard = await openNote();
  keyboard.pressKey('ArrowUp');
  keyboard.pressKey('ㅎ');
  keyboard.input.replaceBeforeCaret(1, '하');
  keyboard.input.deliverEvents();
  await keyboard.deliverUpdates();
  expect(readRowTexts()).toEqual(['one', '하two']);
});

test('vertical moves keep the column across a short entry', async () => {
  const keyboard = await openNote(['aaaa aaaa', 'a', 'aaa']);
  [['aaaa ', 'aaaa'], ['a'], ['aaa']].forEach((texts, rowIndex) => {
    const lines = texts.map((text, index) => {
      const width = text.trim().length * 10;
      return {text, x: 0, y: index * 26, width, height: 26};
    });
    const element = within(getEntryRows()[rowIndex]).getByTestId('entry-text');
    fireEvent(element, 'textLayout', {nativeEvent: {lines}});
  });
  await keyboard.pressKeys('ArrowLeft ArrowUp ArrowUp x');
  expect(readRowTexts()).toEqual(['aaaa aaaxa', 'a', 'aaa']);
});

test('Left leaves a right-to-left entry at its end', async () => {
  const keyboard = await openNote(['שלום', 'two']);
  await keyboard.pressKeys('ArrowUp ArrowLeft ArrowLeft x');
  expect(readRowTexts()).toEqual(['שלום', 'xtwo']);
});

test('selected entries are copied, cut and restored', async () => {
  const keyboard = await openNote();
  await keyboard.pressKeys('ArrowUp Shift+ArrowUp Meta+c');
  expect(Clipboard.setString).toHaveBeenLastCalledWith(
    'Thursday, 7 January 2027\n09:00  one\n09:01  two',
  );
  await keyboard.pressKeys('Shift+ArrowDown Meta+x');
  expect(readRowTexts()).toEqual(['one']);
  await keyboard.pressKeys('Meta+z');
  expect(readRowTexts()).toEqual(['one', 'two']);
});

test('a selection by key keeps the focus, and one by touch removes it', async () => {
  const keyboard = await openNote();
  TextInput.prototype.blur.mockClear();
  await keyboard.pressKeys('Shift+ArrowUp');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  await keyboard.pressKeys('Escape');
  expect(TextInput.prototype.blur).not.toHaveBeenCalled();
  fireEvent(getEntryRows()[0], 'longPress');
  fireEvent(getEntryRows()[0], 'touchEnd');
  await advanceTime();
  expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
});

test('an arrow key inside an entry is left to the input once it is up to date', async () => {
  const keyboard = await openNote();
  await keyboard.pressKeys('ArrowUp x', {isDelayed: true});
  expect(() => keyboard.pressKey('ArrowRight')).toThrow('No binding');
});

test('typing does not render the key command view', async () => {
  const keyboard = await openNote();
  const {onKeyCommand} = getArea().props;
  await keyboard.pressKeys('x y \n x');
  expect(getArea().props.onKeyCommand).toBe(onKeyCommand);
});
