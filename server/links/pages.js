import {getCssFontFamily} from '../../common/fonts.js';
import {renderDocument, renderNoteHtml} from '../../common/note_html.js';
import {LAYOUT} from '../../common/snapshot.js';
import {THEMES} from '../../common/themes.js';

const MARK_URL = '/icons/favicon.svg';
const HEAD_HTML = `<link rel="icon" href="${MARK_URL}">
<link rel="stylesheet" href="/generated/fonts/fonts.css">`;

const buildScreenCss = theme => `
@media screen {
  main, footer { max-width: 720px; margin: 0 auto; }
  body { padding: clamp(24px, 6vw, 72px) 16px 24px; }
  .photos { gap: min(${LAYOUT.photoGap}px, 1.25vw) min(${LAYOUT.photoGap}px, 1.5%); }
  footer {
    display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 16px;
    margin-top: 48px; padding-top: 8px; border-top: 1px solid ${theme.border};
    font-size: 13px; color: ${theme.secondaryText};
  }
  footer a { display: flex; align-items: center; gap: 8px; min-height: 44px; font-weight: 600; color: inherit; text-decoration: none; }
  footer a:hover { text-decoration: underline; }
  a:focus-visible { outline: 2px solid ${theme.accent}; outline-offset: 2px; }
}
@media print { footer { display: none; } }`;

const FOOTER_HTML = `<footer>
<a href="/"><img src="${MARK_URL}" width="22" height="22" alt="">Written in Minuted</a>
<span>Read-only copy</span>
</footer>`;

export function renderSharePage(linkId, {title, snapshot}) {
  const theme = THEMES[snapshot.theme];
  return renderNoteHtml(snapshot, {
    title,
    getImageUri: image => `/s/${linkId}/images/${image.id}`,
    isWebPage: true,
    marginMode: 'marginBoxes',
    headHtml: `${HEAD_HTML}
<meta name="theme-color" content="${theme.background}">
<style>${buildScreenCss(theme)}</style>`,
    footerHtml: FOOTER_HTML,
  });
}

const buildColorCss = theme =>
  `html { background: ${theme.background}; color: ${theme.text}; }
p { color: ${theme.secondaryText}; }
a { background: ${theme.accent}; color: ${theme.onAccent}; }`;

/** The one answer for unknown, revoked and lapsed links, so that it reveals nothing about them. */
export const NOT_FOUND_PAGE = renderDocument({
  title: 'Link not available · Minuted',
  headHtml: HEAD_HTML,
  css: `
html { color-scheme: light dark; font: 16px/24px ${getCssFontFamily('Inter')}; }
body { display: grid; place-items: center; min-height: 90vh; margin: 0; text-align: center; }
main { max-width: 360px; padding: 24px; }
h1 { margin: 20px 0 8px; font-size: 22px; line-height: 30px; font-weight: 600; }
p { margin: 0 0 28px; text-wrap: balance; }
a { display: inline-block; padding: 13px 22px; border-radius: 12px; font-weight: 600; text-decoration: none; outline-offset: 2px; }
a:hover { opacity: 0.9; }
${buildColorCss(THEMES.light)}
@media (prefers-color-scheme: dark) { ${buildColorCss(THEMES.dark)} }`,
  bodyHtml: `<main>
<img src="${MARK_URL}" width="60" height="60" alt="">
<h1>This link is not available</h1>
<p>Its writer may have stopped sharing it, or the address may be incomplete. Ask them for a new link.</p>
<a href="/">Open Minuted</a>
</main>`,
});
