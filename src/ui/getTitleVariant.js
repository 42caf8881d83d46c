const MAX_SHORT_TITLE_LENGTH = 28;

/** Returns the text variant of a screen's `title`: a long one is smaller, to take fewer lines. */
export function getTitleVariant(title) {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'section' : 'screen';
}
