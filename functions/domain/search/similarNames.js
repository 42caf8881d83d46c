import { distance as computeEditDistance } from 'fastest-levenshtein';
import { computeDistanceM } from '../geo.js';
import { listAllNames } from './names.js';
import { splitWords } from './normalize.js';
import { getWordCategory, isStopWord, listSynonyms } from './vocabulary.js';

export const DUPLICATE_RADIUS_M = 100;
export const SAME_NAME_RADIUS_M = 500;
const MAX_EDIT_DISTANCE_SHARE = 0.2;

/** A name made only of ignored words, such as "La Plage", keeps its category word. */
function listComparedWords(name, category) {
  const words = splitWords(name).filter((word) => !isStopWord(word));
  const distinctiveWords = words.filter((word) => getWordCategory(word) !== category);
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

/** As in a search, a generic word matches its translations: "gate" matches "porte". */
function includesWord(words, word) {
  return [word, ...listSynonyms(word)].some((variant) => words.includes(variant));
}

function includesAllWords(words, includedWords) {
  return includedWords.length > 0 && includedWords.every((word) => includesWord(words, word));
}

/** Compares two names of places in `category`, ignoring articles and that category's own word. */
export function areNamesSimilar(firstName, secondName, category) {
  const firstWords = listComparedWords(firstName, category);
  const secondWords = listComparedWords(secondName, category);
  if (includesAllWords(firstWords, secondWords) || includesAllWords(secondWords, firstWords)) {
    return true;
  }
  const firstText = firstWords.join(' ');
  const secondText = secondWords.join(' ');
  if (!firstText && !secondText) return areNamesEqual(firstName, secondName);
  const maxEditDistance = MAX_EDIT_DISTANCE_SHARE * Math.max(firstText.length, secondText.length);
  return computeEditDistance(firstText, secondText) <= maxEditDistance;
}

function areNamesEqual(firstName, secondName) {
  return splitWords(firstName).join('') === splitWords(secondName).join('');
}

function hasNamePair(firstPlace, secondPlace, predicate) {
  const secondNames = listAllNames(secondPlace);
  return listAllNames(firstPlace).some((firstName) =>
    secondNames.some((secondName) => predicate(firstName, secondName, firstPlace.category)),
  );
}

export function haveSimilarNames(firstPlace, secondPlace) {
  return hasNamePair(firstPlace, secondPlace, areNamesSimilar);
}

/** The submission rule: the same category and a similar name within 100 m. */
export function isDuplicatePlace(firstPlace, secondPlace) {
  return (
    firstPlace.category === secondPlace.category &&
    computeDistanceM(firstPlace, secondPlace) <= DUPLICATE_RADIUS_M &&
    haveSimilarNames(firstPlace, secondPlace)
  );
}

/**
 * The import rule for records of two sources: a duplicate, or the same name within 500 m. A trail
 * is often named after the lake or summit that it leads to, and stays a place of its own.
 */
export function isSamePlace(firstPlace, secondPlace) {
  if ((firstPlace.category === 'trail') !== (secondPlace.category === 'trail')) return false;
  if (computeDistanceM(firstPlace, secondPlace) > SAME_NAME_RADIUS_M) return false;
  return (
    hasNamePair(firstPlace, secondPlace, areNamesEqual) || isDuplicatePlace(firstPlace, secondPlace)
  );
}
