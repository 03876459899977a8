const ACCENTED_LETTER_PATTERN =
  /([\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}])\p{M}+/gu;

/** Returns `text` without case and without Latin, Greek and Cyrillic accents. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTED_LETTER_PATTERN, '$1')
    .replace(/[‘’]/g, "'")
    .normalize('NFC');
}
