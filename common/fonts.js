/** Bundled font families, each with the id of its packages and its CSS fallback. */
export const FONTS = {
  Inter: {id: 'inter', fallback: 'system-ui, sans-serif'},
  'Source Serif 4': {id: 'source-serif-4', fallback: 'Georgia, serif'},
  'JetBrains Mono': {
    id: 'jetbrains-mono',
    fallback: 'ui-monospace, monospace',
    isMonospace: true,
  },
};

export const FONT_WEIGHTS = ['400', '600'];

export function getCssFontFamily(family) {
  return `"${family}", ${FONTS[family].fallback}`;
}
