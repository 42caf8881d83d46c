import { splitWords } from '@embellie/domain/search/normalize';
import { isDistinctiveWord } from '@embellie/domain/search/vocabulary';
import { getMainLanguage, isGenericWord, listLocalWords } from './localWords.js';

// Accents stay in the words, unlike in a search: "muséum" is not English.
const WORD_SEPARATOR = /[^\p{L}\p{M}]+/u;

/** Also matches a plural, and the end of a compound such as "Frauenkirche". */
function hasAnyWord(name, localWords) {
  return splitWords(name).some((word) =>
    localWords.some((localWord) => word.endsWith(localWord) || word === `${localWord}s`),
  );
}

/**
 * Tells whether `localName` has, in a language of `country`, a word that `name` has only in English.
 * "Museum" is therefore English in France and not in Germany.
 */
function translatesEnglishWord(localName, name, country) {
  return name
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .map((word) => listLocalWords(word, country))
    .some((localWords) => hasAnyWord(localName, localWords) && !hasAnyWord(name, localWords));
}

/** Tells whether a source's `placeName` is the local form of the English `name`. */
function isLocalForm({ placeName, placeNames }, name, country) {
  if (placeName === name || getMainLanguage(country) === 'en') return false;
  if (placeNames?.en === name) return true;
  // A name of generic words only, such as "Château-Musée", does not identify the place.
  const isSpecific = splitWords(placeName).some(
    (word) => isDistinctiveWord(word) && !isGenericWord(word),
  );
  return isSpecific && translatesEnglishWord(placeName, name, country);
}

/**
 * Returns the `name` and the translations `names` of a place in `country`, from the `placeName` and
 * `placeNames` of its `sources`, in import order. The earliest source has precedence, but the name
 * is shown in every language that lacks a translation, so its local form beats an English name.
 */
export function selectNames(sources, country) {
  const firstName = sources[0].placeName;
  const localSource = sources.find((source) => isLocalForm(source, firstName, country));
  const names = Object.assign({}, ...sources.map(({ placeNames }) => placeNames).reverse());
  return {
    name: localSource?.placeName ?? firstName,
    names: Object.keys(names).length > 0 ? names : undefined,
  };
}
