import { parseName } from './names.js';
import { getWordCategory, isDistinctiveWord, isStopWord, listSynonyms } from './vocabulary.js';

const MAX_TERM_COUNT = 12;

function createTerm(word) {
  const middleIndex = Math.floor(word.length / 2);
  return {
    word,
    // One typo leaves one half intact. The middle letter is in neither, as it can be transposed.
    wordHalves: [word.slice(0, middleIndex), word.slice(middleIndex + 1)],
    isDistinctive: isDistinctiveWord(word),
    category: getWordCategory(word),
    synonyms: listSynonyms(word),
  };
}

/**
 * Prepares what the user typed for matching, or returns null when `text` is blank. `terms` are the
 * words that a name must match: stop words are left out, unless there is no other word.
 */
export function parseQuery(text) {
  if (!text?.trim()) return null;
  const { words, letters, distinctiveLength } = parseName(text);
  const termWords = words.every(isStopWord) ? words : words.filter((word) => !isStopWord(word));
  return { letters, distinctiveLength, terms: termWords.slice(0, MAX_TERM_COUNT).map(createTerm) };
}

/** Returns the town in "56000 Vannes", "Sarlat, Dordogne" or "Vienne (Isère)". */
export function removeAddressParts(text) {
  return text.replace(/\b\d{4,5}\b/g, ' ').replace(/(\p{L})[ )]*[,(].*$/u, '$1');
}
