/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// The modifier letters U+02B9 to U+02BC are apostrophes, although Unicode classes them as letters.
const SEPARATORS = /(?:[^\p{L}\p{N}]|[\u02b9-\u02bc])+/gu;

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sts', 'saints'],
  ['stes', 'saintes'],
  ['sint', 'saint'],
  ['mt', 'mont'],
]);

/** Matches "sankt", and the "st" of "stmalo": no word starts with "st" and these consonants. */
const JOINED_SAINT_PATTERN = /^(sankt|st(?=[bcdfgjlmnpqv]))/;

/** Returns `text` in lower case, without accents or ligatures, with one space between words. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

function expandAbbreviation(word) {
  return ABBREVIATIONS.get(word) ?? word.replace(JOINED_SAINT_PATTERN, 'saint');
}

/**
 * Returns the normalised words of `text`, with St, Sankt and Sint spelled "saint". A single word
 * is not expanded, because "st" alone is the start of "Strasbourg".
 */
export function splitWords(text) {
  const words = normalizeText(text).split(' ').filter(Boolean);
  return words.length === 1 && ABBREVIATIONS.has(words[0]) ? words : words.map(expandAbbreviation);
}
