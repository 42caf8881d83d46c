// A name key is a tier, the letters of a name from one of its words on, and the item's id:
// "Les Sables-d'Olonne" is under "lessablesdolonne", "sablesdolonne", "dolonne" and "olonne".
// A lookup reads a bounded number of entries per prefix. Prominent items have a tier of their
// own, so that the thousands of names that start with "pa" cannot hide Paris.
import { matchNames } from '@embellie/domain/search/nameMatch';
import { parseName } from '@embellie/domain/search/names';
import { listTypoCorrections, MIN_TYPO_WORD_LENGTH } from '@embellie/domain/search/typos';
import { isDistinctiveWord } from '@embellie/domain/search/vocabulary';
import { listValues } from './indexReader.js';

const PROMINENT_TIER = '0';
const REGULAR_TIER = '1';
const MAX_KEY_LETTERS = 24;
/** A typo after this many letters leaves a prefix that is selective enough. */
const MAX_CORRECTED_LETTERS = 12;
const MAX_INDEXED_WORDS = 12;
const MAX_LOOKUP_TERMS = 2;
const MAX_VALUES_PER_PREFIX = 400;
const MAX_VALUES_PER_CORRECTION = 50;

/** An elided article is indexed because users type "d'Olonne" as "dolonne". */
function isIndexedWord(word, wordIndex) {
  return wordIndex === 0 || word.length === 1 || word === 'saint' || isDistinctiveWord(word);
}

/** Lists the keys under which the item `id` is found by `name`. */
export function listNameKeys(name, id, isProminent) {
  const { words, letters, wordOffsets } = parseName(name);
  const tier = isProminent ? PROMINENT_TIER : REGULAR_TIER;
  return wordOffsets
    .filter((offset, wordIndex) => isIndexedWord(words[wordIndex], wordIndex))
    .slice(0, MAX_INDEXED_WORDS)
    .map((offset) => `${tier}${letters.slice(offset, offset + MAX_KEY_LETTERS)} ${id}`);
}

function toPrefix(tier, letters) {
  return tier + letters.slice(0, MAX_KEY_LETTERS);
}

function listExactPrefixes(query) {
  const words = query.terms.slice(0, MAX_LOOKUP_TERMS).map(({ word }) => word);
  return [...new Set([query.letters, ...words])].flatMap((letters) => [
    toPrefix(PROMINENT_TIER, letters),
    toPrefix(REGULAR_TIER, letters),
  ]);
}

/** A wrong first letter is corrected only in the prominent tier, which spans few cells. */
function listCorrectedPrefixes(word) {
  if (word.length < MIN_TYPO_WORD_LENGTH) return [];
  const corrections = listTypoCorrections(word.slice(0, MAX_CORRECTED_LETTERS));
  const regularCorrections = corrections.filter(
    (correction) => correction[0] === word[0] || correction[0] === word[1],
  );
  return [
    ...corrections.map((correction) => toPrefix(PROMINENT_TIER, correction)),
    ...regularCorrections.map((correction) => toPrefix(REGULAR_TIER, correction)),
  ];
}

function listQueryCorrections(query) {
  return [...new Set([query.letters, query.terms[0].word])].flatMap(listCorrectedPrefixes);
}

/** Keeps the best match of each item, which has one entry per indexed word. */
function deduplicateMatches(matches) {
  const matchesById = new Map();
  for (const match of matches) {
    const bestScore = matchesById.get(match.item.id)?.matchScore ?? 0;
    if (match.matchScore > bestScore) matchesById.set(match.item.id, match);
  }
  return [...matchesById.values()];
}

/** Returns `{ item, matchScore }` per item that matches `query` or, if none does, with a typo. */
export async function findNameMatches(index, query) {
  if (query.terms.length === 0) return [];
  const items = await listValues(index, listExactPrefixes(query), MAX_VALUES_PER_PREFIX);
  const matches = matchNames(items, query, { allowsTypo: false });
  if (matches.length > 0) return deduplicateMatches(matches);

  const prefixes = listQueryCorrections(query);
  const correctedItems = await listValues(index, prefixes, MAX_VALUES_PER_CORRECTION);
  return deduplicateMatches(matchNames([...items, ...correctedItems], query, { allowsTypo: true }));
}

/** Returns `matches` and the prominent items that match `query` with a typo. */
export async function addProminentTypoMatches(index, query, matches) {
  const prefixes = listQueryCorrections(query).filter((prefix) => prefix[0] === PROMINENT_TIER);
  const items = await listValues(index, prefixes, MAX_VALUES_PER_CORRECTION);
  return deduplicateMatches([...matches, ...matchNames(items, query, { allowsTypo: true })]);
}
