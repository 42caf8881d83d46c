import { getSearchData } from './names.js';
import { findTypoMatchEnds, MIN_TYPO_WORD_LENGTH } from './typos.js';

/** How well one term of the query matches a name. */
const TERM_QUALITY = {
  word: 1,
  synonym: 0.95,
  prefix: 0.9,
  category: 0.85,
  typoWord: 0.8,
  typoPrefix: 0.6,
};
/** The score of a name that differs from the query. The weights sum to less than an equal name. */
const PARTIAL_MATCH_WEIGHTS = { base: 0.55, coverage: 0.2, sameStart: 0.1 };
const EQUAL_NAME_SCORE = 1;
const ALTERNATE_NAME_FACTOR = 0.85;
const MIN_TYPO_PREFIX_LENGTH = 6;
/** A shorter prefix stays within one word: "lac" is not the start of "La Clusaz". */
const MIN_JOINED_PREFIX_LENGTH = 4;

function isWordEnd({ letters, wordOffsets }, offset) {
  return offset === letters.length || wordOffsets.includes(offset);
}

function scoreSpelling(word, name) {
  if (!name.letters.includes(word)) return 0;
  let quality = 0;
  for (const [wordIndex, offset] of name.wordOffsets.entries()) {
    if (!name.letters.startsWith(word, offset)) continue;
    if (isWordEnd(name, offset + word.length)) return TERM_QUALITY.word;
    const isWithinWord = word.length < name.words[wordIndex].length;
    if (isWithinWord || word.length >= MIN_JOINED_PREFIX_LENGTH) quality = TERM_QUALITY.prefix;
  }
  return quality;
}

function scoreMeaning(term, name, category) {
  if (term.synonyms.length === 0) return 0;
  if (name.words.some((word) => term.synonyms.includes(word))) return TERM_QUALITY.synonym;
  return term.category && term.category === category ? TERM_QUALITY.category : 0;
}

function scoreTypo({ word, wordHalves }, name) {
  if (word.length < MIN_TYPO_WORD_LENGTH) return 0;
  if (!name.letters.includes(wordHalves[0]) && !name.letters.includes(wordHalves[1])) return 0;
  const ends = name.wordOffsets.flatMap((offset) => findTypoMatchEnds(word, name.letters, offset));
  if (ends.some((end) => isWordEnd(name, end))) return TERM_QUALITY.typoWord;
  return ends.length > 0 && word.length >= MIN_TYPO_PREFIX_LENGTH ? TERM_QUALITY.typoPrefix : 0;
}

/** Returns the mean quality of the terms, or 0 when one of them does not match. */
function scoreTerms(terms, name, category, allowsTypo) {
  if (terms.length === 0) return 0;
  let totalQuality = 0;
  let isTypoAvailable = allowsTypo;
  for (const term of terms) {
    let quality = scoreSpelling(term.word, name) || scoreMeaning(term, name, category);
    if (quality === 0 && isTypoAvailable) {
      quality = scoreTypo(term, name);
      isTypoAvailable = false;
    }
    if (quality === 0) return 0;
    totalQuality += quality;
  }
  return totalQuality / terms.length;
}

function scoreName(query, name, category, allowsTypo) {
  if (query.letters && query.letters === name.letters) return EQUAL_NAME_SCORE;
  const quality =
    scoreTerms(query.terms, name, category, allowsTypo) ||
    scoreTerms(query.joinedTerms, name, category, allowsTypo);
  if (quality === 0) return 0;
  const { base, coverage, sameStart } = PARTIAL_MATCH_WEIGHTS;
  const coveredShare = Math.min(1, query.distinctiveLength / Math.max(1, name.distinctiveLength));
  const hasSameStart = name.letters.startsWith(query.letters);
  return quality * (base + coverage * coveredShare + (hasSameStart ? sameStart : 0));
}

/** A cheap test that rules out most names. A typo explains one missing letter, not two. */
function hasRequiredLetters(query, letterMask, allowsTypo) {
  const missingMask = query.letterMask & ~letterMask;
  const hasSingleBit = (missingMask & (missingMask - 1)) === 0;
  return missingMask === 0 || (allowsTypo && hasSingleBit);
}

/** A second cheap test: a match contains the most selective word or, with a typo, half of it. */
function hasSelectiveTerm({ terms: [term] }, allLetters, allowsTypo) {
  if (!term || term.synonyms.length > 0) return true;
  if (!allowsTypo) return allLetters.includes(term.word);
  return allLetters.includes(term.wordHalves[0]) || allLetters.includes(term.wordHalves[1]);
}

/** Returns how well the best name of `item` matches `query`, from 0 (no match) to 1. */
function scoreItem(query, item, allowsTypo) {
  const { names, allLetters, letterMask } = getSearchData(item);
  if (!hasRequiredLetters(query, letterMask, allowsTypo)) return 0;
  if (!hasSelectiveTerm(query, allLetters, allowsTypo)) return 0;
  let bestScore = 0;
  for (const name of names) {
    const score = scoreName(query, name, item.category, allowsTypo);
    bestScore = Math.max(bestScore, name.isAlternate ? score * ALTERNATE_NAME_FACTOR : score);
  }
  return bestScore;
}

/** Returns `{ item, matchScore }` for each place or town of `items` that matches `query`. */
export function matchNames(items, query, { allowsTypo }) {
  const matches = [];
  for (const item of items) {
    const matchScore = scoreItem(query, item, allowsTypo);
    if (matchScore > 0) matches.push({ item, matchScore });
  }
  return matches;
}
