import { computeLetterMask, parseName } from './names.js';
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

/** Puts first the terms that fewest names match: distinctive ones, then long ones. */
function compareSelectivity(first, second) {
  return second.isDistinctive - first.isDistinctive || second.word.length - first.word.length;
}

/**
 * Prepares what the user typed for matching, or returns null when `text` is blank. A name must
 * match `terms`, the words without the stop words, or `joinedTerms`, all the words as one term,
 * which tolerates a misplaced space and a typo in a short word.
 */
export function parseQuery(text) {
  if (!text?.trim()) return null;
  const { words, letters, distinctiveLength } = parseName(text);
  const termWords = words.every(isStopWord) ? words : words.filter((word) => !isStopWord(word));
  const terms = termWords.slice(0, MAX_TERM_COUNT).map(createTerm).sort(compareSelectivity);
  const literalWords = terms.filter((term) => term.synonyms.length === 0).map(({ word }) => word);
  return {
    letters,
    distinctiveLength,
    // The letters that every matching name contains.
    letterMask: computeLetterMask(literalWords.join('')),
    terms,
    joinedTerms: words.length > 1 ? [createTerm(letters)] : [],
  };
}

/** Returns the town in "56000 Vannes", "Paris 15e", "Sarlat, Dordogne" or "Vienne (Isère)". */
export function removeAddressParts(text) {
  return text.replace(/\b\d+(er|[eè]me|e)?\b/g, ' ').replace(/(\p{L})[ )]*[,(].*$/u, '$1');
}
