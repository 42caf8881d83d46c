import { launchChromium } from '../../dev/preview/chromium.js';
import { createPreview } from '../../dev/preview/createPreview.js';

/**
 * Registers the hooks of a browser test file and returns `startPreview(options)`, which resolves to
 * a driver from `createPreview`. A console error fails the test that caused it.
 */
export function setUpBrowser() {
  const previews = [];
  let browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    const consoleErrors = previews.flatMap((preview) => preview.listConsoleErrors());
    await Promise.all(previews.splice(0).map((preview) => preview.close()));
    expect(consoleErrors).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function startPreview(options) {
    const url = process.env.PREVIEW_URL;
    const portOffset = process.env.PREVIEW_PORT_OFFSET;
    previews.push(await createPreview(browser, { url, portOffset, ...options }));
    return previews.at(-1);
  };
}
