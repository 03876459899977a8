const FONT_URL_PATTERN = /url\("?([^")]+)"?\)/;

const cssByRule = new WeakMap();

async function fetchDataUri(url) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Font request failed with status ${response.status}`);
  }
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise(resolve => reader.addEventListener('loadend', resolve));
  return reader.result;
}

async function embedFontFile(rule) {
  if (!cssByRule.has(rule)) {
    const [source, path] = rule.cssText.match(FONT_URL_PATTERN);
    const uri = await fetchDataUri(new URL(path, rule.parentStyleSheet.href));
    cssByRule.set(rule, rule.cssText.replace(source, `url(${uri})`));
  }
  return cssByRule.get(rule);
}

function coversText(rule, text) {
  const characterClass = rule.style
    .getPropertyValue('unicode-range')
    .replace(/[\da-f]+/gi, '\\u{$&}')
    .replace(/U\+|, /g, '');
  // Every subset lists the space characters.
  return new RegExp(`(?=\\S)[${characterClass}]`, 'u').test(text);
}

/**
 * Builds `@font-face` rules that embed the subsets of `fontFamilies` which `text` needs. The font
 * embedding of modern-screenshot uses a `base` element, which the Content Security Policy blocks.
 */
export async function loadFontCss(fontFamilies, text) {
  const {sheet} = document.querySelector('link[href$="/fonts.css"]');
  const rules = [...sheet.cssRules].filter(
    rule =>
      fontFamilies.some(family => rule.cssText.includes(family)) &&
      coversText(rule, text),
  );
  return (await Promise.all(rules.map(embedFontFile))).join('\n');
}
