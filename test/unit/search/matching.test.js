import fc from 'fast-check';
import {replaceUnstorableCharacters} from '../../../common/text';
import {parseQuery} from '../../../src/utils/search_text';
import {createMemoryDevice} from '../../fakes/memory_device';
import {buildEntries} from '../../support/records';
import {formatExcerpt, searchTexts} from '../../support/search_results';

let repository;
let database;

const saveTexts = texts =>
  repository.saveChanges({entries: buildEntries(texts)});

beforeEach(async () => {
  ({repository, database} = await createMemoryDevice().openRepository());
});

test.each([
  ['dent', 'call [dent]ist'],
  ['tist', 'call den[tist]'],
  ['de', 'call [de]ntist'],
  ['st', 'call denti[st]'],
  ['DENTIST c', '[c]all [dentist]'],
  ['dent enti', 'call [denti]st'],
  ['ana', 'b[anana]'],
  ['x x', '[x]'],
  ['lubica', 'Call [Ľubica]'],
  ['Ľubica', 'Call [lubica]'],
  ['预算 开会', '明天[开会]讨论[预算]'],
  ['算\u3000明', '[明]天开会讨论预[算]'],
  ['𠮷野', '[𠮷野]家'],
  ["don't", '[don’t] follow-up #bug'],
  ['don’t', "[don't] wait"],
  ["it's", '[it´s] late'],
  ['follow-up', 'don’t [follow-up] #bug'],
  ['#bug', 'don’t follow-up [#bug]'],
  ['9-5', 'open [9–5]'],
  ['"yes"', 'she said [“yes”]'],
  ['so...', 'and [so…] on'],
  ['οδος', 'Η [ΟΔΌΣ] μας'],
  ['ΟΔΟΣ', '[οδόσ]τρωμα'],
  ['τω', 'ἐν [τῷ] οἴκῳ'],
  ['еще', '[Ещё] раз'],
  ['strasse 5', 'Haupt[straße] [5]'],
  ['straße', '[STRASSE] und [STRAẞE]'],
  ['fus', '[Fuß]ball'],
  ['istanbul', 'to [İSTANBUL] by bus'],
  ['ISIK', '[ışık] yok'],
  ['lodz', 'in [Łódź] today'],
  ['soren', '[Søren] called'],
  ['da nang', '[Đà] [Nẵng]'],
  ['coeur', 'mon [cœur]'],
  ['café', 'a [cafe\u0301] nearby'],
  ['e\u0301te\u0301 fini', '[été] [fini]'],
  ['office', 'the [oﬃce] key'],
  ['pdf', '[ＰＤＦ]を送る'],
  ['ガス', '[ｶﾞｽ]代'],
  ['예산', '회의 [예산] 검토'],
  ['예산', '회의 [예산] 검토'.normalize('NFD')],
  ['예산'.normalize('NFD'), '회의 [예산] 검토'],
  ['ㅋㅋ', '[ㅋㅋ]ㅠㅠ'],
  ['किताब', 'मेरी [किताब]'],
  ['ทำงาน', 'ไปที่[ทำงาน]'],
  ['ميزانية', 'ال[ميزانية] غدا'],
  ['میخواهم', '[می\u200cخواهم]'],
  ['❤ it', 'I [❤️] [it]'],
  ['👩 trip', '[👨‍👩‍👧] [trip]'],
  ['a|b', 'grep [a|b]'],
  ['100%', 'at [100%] load'],
  ['NOT this', '[this], [not] that'],
  ['NEAR(a', 'call [near(a], b)'],
  ['C:\\temp', 'in [c:\\temp] now'],
])('the query %j finds and highlights %j', async (query, expected) => {
  const text = expected.replace(/[[\]]/g, '');
  await saveTexts([text, 'qqq']);
  expect(await searchTexts(database, query)).toEqual([text]);
  expect(formatExcerpt(text, query)).toBe(expected);
});

test.each([
  ['call doctor', 'call dentist'],
  ['call OR doctor', 'call dentist'],
  ['dent*', 'call dentist'],
  ['d_nt', 'call dentist'],
  ['ld', 'call dentist'],
  ['ab', 'grep a|b'],
  ['a|b', 'about'],
  ['abcd', 'abc bcd'],
  ['かき', 'かぎ'],
  ['कम', 'काम'],
  ['ปา', 'ป่า'],
  ['예사', '예산'],
  ['aa bb cc dd ee ff gg hh ii z', 'aa bb cc dd ee ff gg hh ii'],
])('the query %j does not find %j', async (query, text) => {
  await saveTexts([text]);
  expect(await searchTexts(database, query)).toEqual([]);
});

test.each(['', '   ', 'a', ' a ', '👍', 'e\u0301', '\u200b\u200b'])(
  'the query %j has no terms',
  query => expect(parseQuery(query)).toEqual([]),
);

test('a very long query is checked in full', async () => {
  const text = Array.from({length: 1500}, (_, index) => `w${index}.`).join(' ');
  const word = 'ab'.repeat(5000);
  await saveTexts([text, word]);
  expect(await searchTexts(database, text)).toEqual([text]);
  expect(await searchTexts(database, `${text} z`)).toEqual([]);
  expect(await searchTexts(database, word)).toEqual([word]);
  expect(await searchTexts(database, word.repeat(100))).toEqual([]);
});

test('any text is found and highlighted by a query for itself', async () => {
  const unit = fc.oneof(
    fc.constantFrom(
      ...'"\'*^:(){}+-|\\%_ \0\ufeff\uffff\u0301',
      '\ud83d',
      'OR',
    ),
    fc.string({unit: 'grapheme', maxLength: 1}),
    fc.nat(0x33ff).map(code => String.fromCharCode(code)),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({unit}), async query => {
      fc.pre(parseQuery(query).length > 0);
      const text = replaceUnstorableCharacters(query).trim();
      await saveTexts([text]);
      expect(await searchTexts(database, query)).toContain(text);
      expect(formatExcerpt(text, query)).not.toBe(text);
    }),
    {seed: 5, numRuns: 200},
  );
});

describe('the excerpt of a long entry', () => {
  const filler = 'lorem ipsum '.repeat(100);

  test('is cut between words around the match', () => {
    expect(formatExcerpt(`${filler}Straße ${filler}`, 'strasse')).toMatch(
      /^…((lorem|ipsum) ){6,8}\[Straße\]( (lorem|ipsum)){15,17}…$/,
    );
  });

  test('has no ellipsis where nothing is cut', () => {
    expect(formatExcerpt(`first ${filler}`, 'first')).toMatch(/^\[first\].*…$/);
    expect(formatExcerpt(`${filler}last`, 'last')).toMatch(/^….*\[last\]$/);
  });

  test('shows a passage for each distant term', () => {
    const excerpt = formatExcerpt(`knee ${filler}dose ${filler}`, 'dose knee');
    expect(excerpt).toMatch(/^\[knee\][a-z ]+… [a-z ]+\[dose\][a-z ]+…$/);
    expect(excerpt.length).toBeLessThan(300);
  });

  test('is cut between graphemes in text without spaces', () => {
    const emojis = '👨‍👩‍👧'.repeat(99);
    expect(formatExcerpt(`${emojis}a预算b${emojis}`, '预算')).toBe(
      `…${'👨‍👩‍👧'.repeat(5)}a[预算]b${'👨‍👩‍👧'.repeat(12)}…`,
    );
  });
});
