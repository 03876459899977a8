import {FONTS, getCssFontFamily} from './fonts.js';
import {LAYOUT} from './snapshot.js';

/** Paper sizes in points. */
const PAPERS = {
  A4: {name: 'A4', width: 595, height: 842},
  Letter: {name: 'letter', width: 612, height: 792},
};
export const PAGE_MARGIN_PT = 56;

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const getPaper = country =>
  LETTER_COUNTRIES.includes(country) ? PAPERS.Letter : PAPERS.A4;

/** The ways to get page margins in the theme's colour, by what the print engine supports. */
const PAGE_RULE_BUILDERS = {
  // Margin box content on an edge replaces the browser's own header or footer there.
  marginBoxes: (theme, size) => `
@page {
  size: ${size}; margin: ${PAGE_MARGIN_PT}pt 0; background: ${theme.background};
  @top-center { content: ""; }
  @bottom-center {
    content: counter(page) " / " counter(pages);
    font: 11px ${getCssFontFamily(theme.timeFont)}; color: ${theme.secondaryText};
  }
}`,
  // A zero margin leaves the browser no room for a header. An engine that cannot repeat
  // padding on each page keeps its margins, or text would touch the edge of the paper.
  padding: (theme, size) => `
@page { size: ${size}; margin: ${PAGE_MARGIN_PT}pt 0; }
body::before { content: ""; position: fixed; inset: 0; z-index: -1; background: ${theme.background}; }
main { padding-top: 16px; }
@supports (box-decoration-break: clone) {
  @page { margin: 0; }
  main { padding: ${PAGE_MARGIN_PT}pt; box-decoration-break: clone; }
}`,
  // The converter paints each page and adds the vertical margins.
  converter: () => '',
};

// WebKit and Firefox ignore `break-after`, so a heading above a long entry reserves room for it.
// Ligatures are off, because some PDF readers copy them as other characters.
const buildPrintCss = (theme, {marginMode, paper}) => `
html {
  font-size: ${FONTS[theme.textFont].isMonospace ? 13.5 : 15}px; line-height: 23px;
  font-variant-ligatures: none;
}
main { padding: 0 ${PAGE_MARGIN_PT}pt; }
.time { font-size: 12px; }
.row { margin-bottom: 8px; }
.long { break-inside: auto; }
.long h2, .long h3 { break-after: avoid; break-inside: avoid; border-bottom: 120px solid transparent; margin-bottom: -120px; }
.long h2 { padding-bottom: 10px; }
${PAGE_RULE_BUILDERS[marginMode](theme, paper?.name ?? 'auto')}`;

/**
 * Builds the style sheet of the note template. `marginMode` is a key of `PAGE_RULE_BUILDERS`. Only
 * a web page has a print media query, because one makes Chromium shape all text four more times.
 */
export function buildNoteCss(theme, {gutterWidth, isWebPage, ...printOptions}) {
  const {isMonospace} = FONTS[theme.textFont];
  const printCss = buildPrintCss(theme, printOptions);
  return `
html {
  color-scheme: ${theme.isDark ? 'dark' : 'light'};
  background: ${theme.background}; color: ${theme.text};
  font: ${isMonospace ? 15 : 17}px/26px ${getCssFontFamily(theme.textFont)};
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: 100%;
}
body, h1, h2, h3, p { margin: 0; }
header { margin-bottom: 24px; }
h1 { font-size: 26px; line-height: 34px; font-weight: 600; overflow-wrap: break-word; }
header p { font-size: 14px; color: ${theme.secondaryText}; }
h2 {
  display: flex; align-items: center; gap: 12px; margin: 30px 0 10px;
  font-size: 14px; line-height: 20px; font-weight: 600; color: ${theme.secondaryText};
}
h2::after { content: ""; flex: 1; border-top: 1px solid ${theme.border}; }
h3 {
  padding: 2px 0 0 ${gutterWidth}px; overflow-wrap: break-word;
  font-size: 13px; line-height: 20px; font-weight: 600; color: ${theme.accent};
}
.row { margin-bottom: 10px; break-inside: avoid; }
.row:first-of-type h2 { margin-top: 0; }
.entry { padding-left: ${gutterWidth}px; white-space: pre-wrap; overflow-wrap: break-word; tab-size: 4; }
.time {
  float: left; margin: 1px 0 -1px -${gutterWidth}px; white-space: nowrap;
  font-family: ${getCssFontFamily(theme.timeFont)}; font-size: ${LAYOUT.timeFontSize}px;
  font-variant-numeric: tabular-nums; color: ${theme.secondaryText};
}
a { color: ${theme.accent}; text-underline-offset: 3px; }
.tag {
  margin: 0 -0.5px; padding: 1px 3px; border-radius: 6px;
  background: ${theme.chipBackground}; color: ${theme.chipText};
  -webkit-box-decoration-break: clone; box-decoration-break: clone;
}
.photos { display: flex; flex-wrap: wrap; align-items: flex-start; gap: ${LAYOUT.photoGap}px; margin-left: ${gutterWidth}px; padding: 6px 0 4px; break-inside: avoid; }
.photos * { max-width: 100%; border-radius: ${LAYOUT.photoRadius}px; background: ${theme.surface}; }
.photos img { display: block; height: auto; }
.missing { display: grid; place-items: center; overflow: hidden; text-align: center; font-size: 13px; line-height: 18px; color: ${theme.secondaryText}; }
${isWebPage ? `@media print { ${printCss} }` : printCss}`;
}
