import path from 'node:path';
import {escape} from 'es-toolkit';
import {THEMES} from '../../common/themes.js';
import {CODE_LIFETIME_MINUTES} from './limits.js';

const {light, dark} = THEMES;

const FONT_FAMILY =
  "Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";
// Attached, because mail clients block remote images and do not render SVG.
const MARK_ATTACHMENT = {
  cid: 'mark@minuted',
  filename: 'minuted.png',
  path: path.join(import.meta.dirname, '../../public/icons/icon_192.png'),
};

const HEADING = 'Your Minuted code';
const INSTRUCTION = 'Enter it in Minuted to confirm that it’s you.';
const VALIDITY = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const WARNING =
  'If you didn’t ask for a code, you can ignore this email. Don’t give the code to anyone: we will never ask for it.';

const formatTextStyle = (fontSize, lineHeight, color) =>
  `font-family:${FONT_FAMILY};font-size:${fontSize}px;line-height:${lineHeight}px;color:${color}`;

// Tables and inline styles are the subset of HTML that every mail client renders.
const renderHtml = (code, publicUrl) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${HEADING}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; }
  .card { background: ${dark.surface} !important; }
  .text { color: ${dark.text} !important; }
  .secondary { color: ${dark.secondaryText} !important; border-color: ${dark.border} !important; }
  .code { background: ${dark.chipBackground} !important; color: ${dark.chipText} !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:${light.surface}">
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:${light.surface}">
<tr><td align="center" style="padding:32px 16px">
  <table role="presentation" width="440" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
  <tr><td class="card" style="padding:28px 24px;border-radius:12px;background:${light.background}">
    <img src="cid:${MARK_ATTACHMENT.cid}" width="44" height="44" alt="" style="display:block">
    <h1 class="text" style="margin:20px 0 4px;font-weight:600;${formatTextStyle(22, 28, light.text)}">${HEADING}</h1>
    <p class="text" style="margin:0 0 20px;${formatTextStyle(16, 24, light.text)}">${INSTRUCTION}</p>
    <p class="code" style="margin:0 0 12px;padding:16px 0 16px 8px;border-radius:12px;background:${light.chipBackground};text-align:center;font-weight:600;letter-spacing:8px;${formatTextStyle(34, 42, light.chipText)}">${code}</p>
    <p class="secondary" style="margin:0 0 24px;${formatTextStyle(14, 20, light.secondaryText)}">${VALIDITY}</p>
    <p class="secondary" style="margin:0;padding-top:20px;border-top:1px solid ${light.border};${formatTextStyle(14, 20, light.secondaryText)}">${WARNING}</p>
  </td></tr>
  <tr><td class="secondary" align="center" style="padding-top:20px;${formatTextStyle(13, 20, light.secondaryText)}">
    Minuted · Every line gets a time ·
    <a class="secondary" href="${escape(publicUrl)}/privacy" style="color:${light.secondaryText}">Privacy</a>
  </td></tr>
  </table>
</td></tr>
</table>
</body>
</html>`;

/** Returns the content fields of a nodemailer message. */
export function renderCodeEmail({code, publicUrl}) {
  return {
    subject: `${code} is your Minuted code`,
    text: `${HEADING} is ${code}\n\n${INSTRUCTION} ${VALIDITY}\n\n${WARNING}\n`,
    html: renderHtml(code, publicUrl),
    attachments: [{...MARK_ATTACHMENT}],
    headers: {'Auto-Submitted': 'auto-generated'},
  };
}
