import {findTagRanges, parseTags} from '../../../common/tags';

test.each([
  ['#Bug, (#bug) #follow-up #482', ['bug', 'follow-up', '482']],
  ['#हिन्दी #ที่ทำงาน', ['हिन्दी', 'ที่ทำงาน']],
  ['https://example.com/guide#setup #docs', ['docs']],
  ['https://example.com/#setup example.com/#top', []],
  ['C#12 and F#m', []],
  ['今天开会#工作', ['工作']],
  [`#${'a'.repeat(40)}`, ['a'.repeat(40)]],
  [`#${'a'.repeat(41)}`, []],
  ['#Cafe\u0301 #café', ['café']],
  ['# heading #\ufe0f\u20e3', []],
])('parses the tags of %j', (text, expectedTags) => {
  expect(parseTags(text)).toEqual(expectedTags);
});

test('reports ranges that include the number sign', () => {
  expect(findTagRanges('a #Bug.')).toEqual([{start: 2, end: 6, tag: 'bug'}]);
});
