import fc from 'fast-check';
import {generateImageFiles} from '../../../src/export/image_output';

const MAX_HEIGHT_PX = 8192;

/** Paginates `texts` with lines of `lineLength` code units, and returns the captured pages. */
async function paginateTexts(texts, lineLength) {
  const pages = [];
  await generateImageFiles(
    {
      entries: texts.map(text => ({
        day: '2027-01-07',
        time: '09:00',
        text,
        images: [],
      })),
    },
    {
      services: {imageCapture: {MAX_HEIGHT_PX}},
      task: {reportProgress() {}, throwIfCancelled() {}},
      renderer: {
        measurePage({entries}) {
          let bottom = 60;
          return entries.map(
            ({text}) =>
              (bottom += 10 + 26 * Math.ceil(text.length / lineLength)),
          );
        },
        capturePage: ({entries}, height) => ({
          texts: entries.map(({text}) => text),
          height,
        }),
      },
      onFile: page => pages.push(page),
    },
  );
  return pages;
}

test('puts all text, in order, in images that are neither empty nor too tall', async () => {
  const textArbitrary = fc
    .tuple(
      fc.constantFrom('x', 'word ', '👩‍👩‍👧'),
      fc.oneof(fc.integer({min: 1, max: 30}), fc.integer({min: 1, max: 1250})),
    )
    .map(([unit, count]) => unit.repeat(count));
  await fc.assert(
    fc.asyncProperty(
      fc.array(textArbitrary, {minLength: 1, maxLength: 40}),
      fc.integer({min: 10, max: 60}),
      async (texts, lineLength) => {
        const pages = await paginateTexts(texts, lineLength);
        expect(pages.flatMap(page => page.texts).join('')).toBe(texts.join(''));
        for (const page of pages) {
          expect(page.texts[0]).toMatch(/^(x|word |👩‍👩‍👧)/u);
          expect(page.height).toBeLessThanOrEqual(
            page.texts.length > 1 ? 2048 : MAX_HEIGHT_PX / 2,
          );
        }
      },
    ),
    {seed: 4, numRuns: 40},
  );
});

test('gives a tall entry an image of its own instead of cutting it', async () => {
  const tallText = 'x'.repeat(5000);
  const pages = await paginateTexts(['before', tallText, 'after'], 45);
  expect(pages.map(page => page.texts)).toEqual([
    ['before'],
    [tallText],
    ['after'],
  ]);
});
