/** Hides the preview's own buttons over guidance, until the next load. */
export function hideSimulator({ page }) {
  return page.addStyleTag({ content: '#travel-simulator { visibility: hidden }' });
}
