/** Runs in the page: scales text, but not icons, as a phone's font size setting does. */
export function enlargeText(textScale) {
  const hasOwnText = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const targets = [...document.querySelectorAll('body *:not([data-enlarged], svg *)')]
    .filter(hasOwnText)
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => !/icon/i.test(fontFamily));
  for (const { element, fontSize, lineHeight } of targets) {
    element.dataset.enlarged = '';
    element.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
    }
  }
}
