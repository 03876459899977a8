import {escape} from 'es-toolkit/string/escape';
import {findLinkRanges} from './links.js';
import {buildNoteCss} from './note_html_styles.js';
import {
  buildRows,
  getGutterWidth,
  getPhotoSize,
  MISSING_PHOTO_LABEL,
} from './snapshot.js';
import {findTagRanges} from './tags.js';
import {THEMES} from './themes.js';
import {formatLongDate} from './time.js';

// A longer entry may continue on the next page; moving it there whole would leave a large gap.
const MAX_UNBROKEN_TEXT_LENGTH = 600;
// Fits beside the widest gutter on A4.
const PHOTO_COLUMN_WIDTH = 520;

function renderText(text) {
  const ranges = [...findTagRanges(text), ...findLinkRanges(text)].sort(
    (left, right) => left.start - right.start,
  );
  let html = '';
  let index = 0;
  for (const {start, end, url} of ranges) {
    if (start >= index) {
      const content = escape(text.slice(start, end));
      html += escape(text.slice(index, start));
      html += url
        ? `<a href="${escape(url)}" rel="nofollow noreferrer ugc">${content}</a>`
        : `<span class="tag">${content}</span>`;
      index = end;
    }
  }
  return html + escape(text.slice(index));
}

function renderPhoto(image, imageCount, {getImageUri, isWebPage}) {
  const {width, height} = getPhotoSize(image, imageCount, PHOTO_COLUMN_WIDTH);
  const uri = escape(getImageUri(image) ?? '');
  if (!uri) {
    return `<div class="missing" style="width:${width}px;height:${height}px">${MISSING_PHOTO_LABEL}</div>`;
  }
  const attributes = `src="${uri}" width="${width}" height="${height}" alt="Photo"`;
  if (!isWebPage) {
    return `<img ${attributes}>`;
  }
  // Several photos shrink with a narrow column, so that they keep their rows.
  const maxWidthPercentage =
    imageCount > 1 ? Math.floor((1000 * width) / PHOTO_COLUMN_WIDTH) / 10 : 100;
  return `<a href="${uri}" style="max-width:${maxWidthPercentage}%"><img ${attributes} loading="lazy"></a>`;
}

function renderRow({entry: {time, text, images}, day, sourceTitle}, options) {
  const rowClass = text.length > MAX_UNBROKEN_TEXT_LENGTH ? 'row long' : 'row';
  const renderEntry = className =>
    `<p class="${className}" dir="auto">${time ? `<span class="time" dir="ltr">${escape(time)}</span>` : ''}${renderText(text)}</p>`;
  // Most rows are only text, and without a wrapper they print about 15% faster.
  if (!day && !sourceTitle && images.length === 0) {
    return renderEntry(`${rowClass} entry`);
  }
  const photos = images.map(image =>
    renderPhoto(image, images.length, options),
  );
  return [
    `<div class="${rowClass}">`,
    day && `<h2>${formatLongDate(day)}</h2>`,
    sourceTitle && `<h3><bdi>${escape(sourceTitle)}</bdi></h3>`,
    renderEntry('entry'),
    photos.length > 0 && `<div class="photos">${photos.join('')}</div>`,
    '</div>',
  ]
    .filter(Boolean)
    .join('');
}

const renderHeader = ({title, subtitle}) =>
  `<header><h1>${escape(title)}</h1><p>${escape(subtitle)}</p></header>`;

/** Wraps `bodyHtml` in a document. `title` is text; the other values are trusted markup. */
export function renderDocument({title, headHtml, css, bodyHtml}) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escape(title)}</title>
<style>${css}</style>
${headHtml}
</head>
<body>${bodyHtml}</body>
</html>`;
}

/**
 * Renders `snapshot` as the script-free document of a PDF or a share page. `getImageUri(image)`
 * returns a photo's URI, or nothing if it is unavailable. `headHtml` must load the theme's fonts.
 * With `isWebPage`, photos load lazily and link to their full size.
 */
export function renderNoteHtml(
  {theme, header, entries},
  {title, getImageUri, marginMode, paper, headHtml, footerHtml = '', isWebPage},
) {
  const gutterWidth = getGutterWidth(entries);
  const rows = buildRows(entries).map(row =>
    renderRow(row, {getImageUri, isWebPage}),
  );
  return renderDocument({
    title,
    headHtml,
    css: buildNoteCss(THEMES[theme], {
      gutterWidth,
      isWebPage,
      marginMode,
      paper,
    }),
    bodyHtml: `<main>${header ? renderHeader(header) : ''}${rows.join('')}</main>${footerHtml}`,
  });
}
