import {delay} from 'es-toolkit/promise/delay';
import {loadFontCss} from './font_css';

/** Keeps the canvas below the 16.7 million pixels that Safari on iOS allows. */
export const MAX_HEIGHT_PX = 15_000;

export const getViewScale = () => 1;

/** Resolves once the committed tree is laid out in its final fonts, with its chips drawn. */
export async function waitForLayout() {
  // Layout starts the download of the font subsets that the text needs.
  document.body.getBoundingClientRect();
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await delay(0);
}

/** Lists the CSS properties that the app sets, a fraction of those that a capture would copy. */
function listUsedProperties(view) {
  const rules = [...document.styleSheets]
    .filter(sheet => !sheet.href)
    .flatMap(sheet => [...sheet.cssRules]);
  const styleOwners = [...rules, view, ...view.querySelectorAll('[style]')];
  return [...new Set(styleOwners.flatMap(({style = []}) => [...style]))];
}

/** Captures `view` at `scale` pixels per point, as a PNG file for `shareFiles`. */
export async function captureView(view, {scale, fontFamilies}) {
  const {domToBlob} = await import('modern-screenshot');
  let hasMissingImage = false;
  const content = await domToBlob(view, {
    scale,
    includeStyleProperties: listUsedProperties(view),
    font: {cssText: await loadFontCss(fontFamilies, view.textContent)},
    fetch: {
      // The library only logs a failed request.
      placeholderImage() {
        hasMissingImage = true;
        return '';
      },
    },
  });
  if (hasMissingImage) {
    throw new Error('An image in the captured view could not be fetched');
  }
  return {content, mimeType: 'image/png'};
}
