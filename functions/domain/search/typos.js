// A typo is one wrong, extra or missing letter, or two adjacent letters in reverse order.
export const MIN_TYPO_WORD_LENGTH = 4;

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

function countEqualLetters(word, wordIndex, text, textIndex) {
  let count = 0;
  while (wordIndex + count < word.length && word[wordIndex + count] === text[textIndex + count]) {
    count += 1;
  }
  return count;
}

/** Returns each end offset at which `word`, with one typo corrected, matches `text` at `offset`. */
export function findTypoMatchEnds(word, text, offset) {
  const wordIndex = countEqualLetters(word, 0, text, offset);
  const textIndex = offset + wordIndex;
  const ends = [];
  const tryCorrection = (wordSkip, textSkip) => {
    const restLength = word.length - wordIndex - wordSkip;
    const end = textIndex + textSkip + restLength;
    const equalCount = countEqualLetters(word, wordIndex + wordSkip, text, textIndex + textSkip);
    if (equalCount === restLength && end <= text.length) ends.push(end);
  };
  tryCorrection(1, 1);
  tryCorrection(1, 0);
  tryCorrection(0, 1);
  if (word[wordIndex] === text[textIndex + 1] && word[wordIndex + 1] === text[textIndex]) {
    tryCorrection(2, 2);
  }
  return ends;
}

/** Lists the spellings that differ from `word` by one typo. */
export function listTypoCorrections(word) {
  const corrections = new Set();
  for (let index = 0; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    corrections.add(head + tail);
    corrections.add(head + tail.slice(0, 1) + word[index] + tail.slice(1));
    for (const letter of ALPHABET) {
      corrections.add(head + letter + tail);
      corrections.add(head + letter + word[index] + tail);
    }
  }
  corrections.delete(word);
  return [...corrections];
}
