import { splitWords } from './normalize.js';
import { isDistinctiveWord } from './vocabulary.js';

const parsedNamesByItem = new WeakMap();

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

/** Returns every name of `item`, parsed. The result is memoised, so `item` must not change. */
export function getParsedNames(item) {
  let parsedNames = parsedNamesByItem.get(item);
  if (!parsedNames) {
    parsedNames = [
      ...listPrimaryNames(item).map((name) => parseName(name)),
      ...(item.alternateNames ?? []).map((name) => parseName(name, true)),
    ];
    parsedNamesByItem.set(item, parsedNames);
  }
  return parsedNames;
}
