import { splitWords } from './normalize.js';
import { isDistinctiveWord } from './vocabulary.js';

const searchDataByItem = new WeakMap();

/** Lists the name and the translations of a place or town. */
export function listPrimaryNames({ name, names }) {
  return [...new Set([name, ...Object.values(names ?? {})])];
}

export function listAllNames(item) {
  return [...listPrimaryNames(item), ...(item.alternateNames ?? [])];
}

/**
 * Prepares `name` for matching. `letters` is its words without separators, so that "d'Olonne",
 * "d olonne" and "dolonne" are equal, and `wordOffsets` is where each word starts in `letters`.
 */
export function parseName(name, isAlternate = false) {
  const wordOffsets = [];
  let letters = '';
  let distinctiveLength = 0;
  const words = splitWords(name);
  for (const word of words) {
    wordOffsets.push(letters.length);
    letters += word;
    if (isDistinctiveWord(word)) distinctiveLength += word.length;
  }
  return { words, letters, wordOffsets, distinctiveLength, isAlternate };
}

/** Returns a 32-bit set of the letters in `text`. Letters beyond a to z share bits with others. */
export function computeLetterMask(text) {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

/**
 * Returns the parsed `names` of `item`, with `allLetters` and the `letterMask` of them all. The
 * result is memoised, so `item` must not change.
 */
export function getSearchData(item) {
  let searchData = searchDataByItem.get(item);
  if (!searchData) {
    const names = [
      ...listPrimaryNames(item).map((name) => parseName(name)),
      ...(item.alternateNames ?? []).map((name) => parseName(name, true)),
    ];
    const allLetters = names.map(({ letters }) => letters).join('');
    searchData = { names, allLetters, letterMask: computeLetterMask(allLetters) };
    searchDataByItem.set(item, searchData);
  }
  return searchData;
}
