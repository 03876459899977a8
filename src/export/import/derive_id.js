/* eslint-disable no-bitwise */
const FINAL_ROUND_COUNT = 6;

function mixWord(word, multiplier) {
  const product = Math.imul(word, multiplier);
  return product ^ (product >>> 15);
}

const formatWord = word => (word >>> 0).toString(16).padStart(8, '0');

/**
 * Returns a version 8 UUID that depends only on `key`. The 128-bit hash is not cryptographic,
 * because phones have only an asynchronous digest. Stored ids depend on it, so it must not change.
 */
export function deriveId(key) {
  let word0 = key.length;
  let word1 = 1;
  let word2 = 2;
  let word3 = 3;
  for (let index = 0; index < key.length + FINAL_ROUND_COUNT; index++) {
    const input = index < key.length ? key.charCodeAt(index) : index;
    word0 = mixWord((word0 ^ input) + word3, 0x9e3779b1);
    word1 = mixWord(word1 + word0, 0x85ebca77);
    word2 = mixWord(word2 + word1, 0xc2b2ae3d);
    word3 = mixWord(word3 + word2, 0x27d4eb2f);
  }
  const hex = [word0, word1, word2, word3].map(formatWord).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}
