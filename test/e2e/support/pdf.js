import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';

/** Decodes a PNG. `getColor(x, y)` returns `#RRGGBB`; `countPixels` counts a colour in a region. */
export async function readPng(bytes) {
  const {data, info} = await sharp(bytes)
    .flatten({background: '#FF00FF'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const readPixel = (x, y) => data.readUIntBE((y * width + x) * 3, 3);
  return {
    bytes,
    width,
    height,
    getColor: (x, y) =>
      `#${readPixel(x, y).toString(16).padStart(6, '0').toUpperCase()}`,
    countPixels(color, region = {}) {
      const {left = 0, top = 0, right = width, bottom = height} = region;
      const expected = parseInt(color.slice(1), 16);
      let count = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          count += Number(readPixel(x, y) === expected);
        }
      }
      return count;
    },
  };
}

/** Joins the text `items` that share a baseline, from the top of the page. */
function joinLines(items) {
  const lines = [];
  for (const item of items.toSorted((left, right) => right.y - left.y)) {
    if (lines.length === 0 || lines.at(-1)[0].y - item.y > 4) {
      lines.push([]);
    }
    lines.at(-1).push(item);
  }
  return lines.map(lineItems =>
    lineItems
      .sort((left, right) => left.x - right.x)
      .map(({text, x}, index) => {
        const previous = lineItems[index - 1];
        return previous && x - previous.x - previous.width > 1.5
          ? ` ${text}`
          : text;
      })
      .join(''),
  );
}

async function readPdfPage(pdfDocument, pageNumber) {
  const pdfPage = await pdfDocument.getPage(pageNumber);
  const viewport = pdfPage.getViewport({scale: 1});
  const items = (await pdfPage.getTextContent()).items
    .filter(({str}) => str.trim())
    .map(({str, width, transform}) => ({
      text: str,
      width,
      x: transform[4],
      y: transform[5],
    }));
  return {
    width: viewport.width,
    height: viewport.height,
    items,
    lines: joinLines(items),
    /** Resolves to the page at one pixel per point, as `readPng` returns it. */
    async renderImage() {
      const {canvas} = pdfDocument.canvasFactory.create(
        Math.floor(viewport.width),
        Math.floor(viewport.height),
      );
      await pdfPage.render({canvas, viewport}).promise;
      return readPng(canvas.toBuffer('image/png'));
    },
  };
}

/** Parses a PDF into `{bytes, pages, lines, text}`. A line is such as `09:00 first entry`. */
export async function readPdf(bytes) {
  const pdfDocument = await getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
  }).promise;
  const pages = await Promise.all(
    Array.from({length: pdfDocument.numPages}, (_, index) =>
      readPdfPage(pdfDocument, index + 1),
    ),
  );
  const lines = pages.flatMap(page => page.lines);
  return {bytes, pages, lines, text: lines.join('\n')};
}

/** Prints `page` with the defaults of the print dialog: header and footer on, backgrounds off. */
export const printPage = page =>
  page.pdf({preferCSSPageSize: true, displayHeaderFooter: true});
