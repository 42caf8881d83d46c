const ENGLISH_SPEAKING_COUNTRIES = ['GB', 'IE'];
const ENGLISH_WORDS = new Set(
  [
    'of the and abbey basilica bay beach bridge castle cathedral cave caves chapel church falls',
    'forest fortress gallery garden gardens gate house island lake lighthouse market monastery',
    'mount museum museums palace park square tower valley waterfall',
  ].flatMap((words) => words.split(' ')),
);
// Accents stay in the words, unlike in a search: "basílica" and "muséum" are not English.
const WORD_SEPARATOR = /[^\p{L}\p{M}]+/u;

/** A name is English if it has an English word, or is the English translation of another name. */
function isEnglishName(name, sources) {
  const words = name.toLowerCase().split(WORD_SEPARATOR);
  return (
    words.some((word) => ENGLISH_WORDS.has(word)) ||
    sources.some(({ placeName, placeNames }) => placeNames?.en === name && placeName !== name)
  );
}

/**
 * Returns the `name` and the translations `names` of a place in `country`, from the `placeName` and
 * `placeNames` of its `sources`, in import order. The earliest source has precedence, but the name
 * is shown in every language that lacks a translation, so a local name beats an English one.
 */
export function selectNames(sources, country) {
  const isLocalName = (name) =>
    ENGLISH_SPEAKING_COUNTRIES.includes(country) || !isEnglishName(name, sources);
  const sourceNames = sources.map(({ placeName }) => placeName);
  const names = Object.assign({}, ...sources.map(({ placeNames }) => placeNames).reverse());
  return {
    name: sourceNames.find(isLocalName) ?? sourceNames[0],
    names: Object.keys(names).length > 0 ? names : undefined,
  };
}
