import {escape, kebabCase} from 'es-toolkit';
import {getCssFontFamily} from '../../common/fonts.js';
import {THEMES} from '../../common/themes.js';

const COLOR_TOKENS = [
  'background',
  'card',
  'border',
  'text',
  'secondaryText',
  'accent',
];

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'self' 'unsafe-inline'; img-src 'self'; font-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

const formatColorVariables = theme =>
  COLOR_TOKENS.map(token => `--${kebabCase(token)}: ${theme[token]};`).join(
    ' ',
  );

const STYLESHEET = `
:root { color-scheme: light dark; ${formatColorVariables(THEMES.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(THEMES.dark)} } }
body {
  max-width: 720px; margin: 0 auto; padding: 8px 16px 32px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1rem/1.625 ${getCssFontFamily('Inter')};
}
a { color: var(--accent); text-underline-offset: 3px; }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; border-radius: 4px; }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
nav a {
  display: flex; align-items: center; gap: 8px; min-height: 44px;
  color: var(--secondary-text); text-decoration: none;
}
nav a:hover { text-decoration: underline; }
nav a:first-child { margin-right: auto; color: var(--text); font-weight: 600; }
nav a[aria-current] { color: var(--accent); font-weight: 600; }
h1 { margin: 32px 0 16px; font-size: 1.75rem; line-height: 1.25; font-weight: 600; }
h2 { margin: 0 0 4px; color: var(--secondary-text); font-size: 0.875rem; line-height: 1.625rem; font-weight: 600; }
p, ul { margin: 0 0 12px; }
ul { padding-left: 20px; }
li { margin-bottom: 4px; }
li::marker { color: var(--accent); }
strong { font-weight: 600; }
.summary { margin-bottom: 12px; padding: 16px; border-radius: 12px; background: var(--card); font-size: 1.0625rem; }
section { padding: 20px 0 8px; }
section + section { border-top: 1px solid var(--border); }
@media (min-width: 40em) { section { display: grid; grid-template-columns: 9rem 1fr; gap: 24px; } }`;

const renderLink = ({href, label, isCurrent}) =>
  `<a href="${escape(href)}"${isCurrent ? ' aria-current="page"' : ''}>${escape(label)}</a>`;

const renderSection = ([heading, html]) =>
  `<section><h2>${escape(heading)}</h2><div>${html}</div></section>`;

/** Sends `html` under a policy that allows no script. */
export function sendHtml(reply, html) {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(html);
}

/** Sends a page of text. `sections` holds `[heading, html]` pairs; only `html` is not escaped. */
export function sendPage(reply, {title, summary, sections, links = []}) {
  return sendHtml(
    reply,
    `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · Minuted</title>
<link rel="icon" href="/icons/favicon.svg">
<link rel="stylesheet" href="/generated/fonts/fonts.css">
<style>${STYLESHEET}</style>
</head>
<body>
<nav>
<a href="/"><img src="/icons/favicon.svg" width="28" height="28" alt="">Minuted</a>
${links.map(renderLink).join('\n')}
</nav>
<main>
<h1>${escape(title)}</h1>
<p class="summary">${escape(summary)}</p>
${sections.map(renderSection).join('\n')}
</main>
</body>
</html>`,
  );
}
