import {
  formatNoteTitle,
  replaceUnstorableCharacters,
  splitAtEntryLimit,
} from '../../../common/text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('cuts a title after 60 characters without breaking an emoji', () => {
  const prefix = 'a'.repeat(59);
  expect(formatNoteTitle(`  ${prefix}${FAMILY_EMOJI}b`)).toBe(
    prefix + FAMILY_EMOJI,
  );
  expect(formatNoteTitle(null)).toBe('Untitled');
});

test('splits long text between graphemes', () => {
  const prefix = 'a'.repeat(9995);
  expect(splitAtEntryLimit(`${prefix}${FAMILY_EMOJI}b`)).toEqual([
    prefix,
    `${FAMILY_EMOJI}b`,
  ]);
});

test('splits a single grapheme that exceeds the entry limit', () => {
  const parts = splitAtEntryLimit(`a${'\u0301'.repeat(10_500)}`);
  expect(parts.map(part => part.length)).toEqual([10_000, 501]);
});

test('replaces NUL and unpaired surrogates only', () => {
  expect(replaceUnstorableCharacters('a\0b\ud83dc😀d\ude00')).toBe(
    'a\ufffdb\ufffdc😀d\ufffd',
  );
});
