import {
  estimateOffsetAtPoint,
  findLineTop,
} from '../../src/components/editor/text_lines';

const buildLines = texts =>
  texts.map((text, index) => ({
    text,
    x: 0,
    y: index * 26,
    width: 100,
    height: 26,
  }));

test.each([
  ['the middle of a line', ['aaaa'], {x: 48, y: 5}, 2],
  ['the second line', ['aaaa ', 'bbbb'], {x: 27, y: 30}, 6],
  ['the end of a wrapped line', ['aaaa ', 'bbbb'], {x: 300, y: 5}, 4],
  ['narrow letters', ['iiiimm'], {x: 38, y: 5}, 4],
  ['an emoji sequence', ['👩‍👩‍👧👍'], {x: 40, y: 5}, 8],
  ['right-to-left text', ['שלום'], {x: 76, y: 5}, 1],
])('estimates the offset of a tap in %s', (_name, texts, point, expected) => {
  expect(estimateOffsetAtPoint(buildLines(texts), point)).toBe(expected);
});

test('finds the line of an offset', () => {
  const lines = buildLines(['aaaa ', 'bbbb']);
  expect([4, 5, 9].map(offset => findLineTop(lines, offset))).toEqual([
    0, 26, 26,
  ]);
});
