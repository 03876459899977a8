import {completeTag, findTagQuery} from '../../../common/tags';

// `|` marks the caret.
const parseCaret = marked => [marked.replace('|', ''), marked.indexOf('|')];

test.each([
  ['#|', ''],
  ['fix #| later', ''],
  ['fix #Bu|', 'bu'],
  ['(#follow-u|)', 'follow-u'],
  ['#one #tw|', 'tw'],
  ['今天开会#工|', '工'],
  ['#cafe\u0301|', 'café'],
  ['#𠮷|', '𠮷'],
  ['|#bug', undefined],
  ['#|bug', undefined],
  ['#b|ug', undefined],
  ['#bug |', undefined],
  ['#bug,|', undefined],
  ['C#|', undefined],
  ['https://example.com/#|', undefined],
  ['https://example.com/#se|', undefined],
  [`#${'a'.repeat(41)}|`, undefined],
  ['no tag|', undefined],
])('the tag query in %s has the prefix %s', (marked, expectedPrefix) => {
  expect(findTagQuery(...parseCaret(marked))?.prefix).toBe(expectedPrefix);
});

test.each([
  ['fix #|', 'fix #bug |'],
  ['fix #B| later', 'fix #bug |later'],
  ['(#b|)', '(#bug|)'],
])('completing %s gives %s', (marked, expected) => {
  const [text, caret] = parseCaret(marked);
  const result = completeTag(text, findTagQuery(text, caret), 'bug');
  expect([result.text, result.caret]).toEqual(parseCaret(expected));
});
