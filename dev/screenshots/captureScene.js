import path from 'node:path';
import { createPreview } from '../preview/createPreview.js';
import { enlargeText } from './enlargeText.js';

const LOADING_TILES_SELECTOR = '[data-testid=map-tiles][aria-busy=true]';

/**
 * Runs `playScene(preview)` in a new browser profile, where `preview.capture(name)` saves an image.
 * Returns `{ captures, problems }`. A scene that throws is captured where it stopped.
 */
export async function captureScene(browser, { sceneName, playScene }, options) {
  const { outputDirectory, textScale } = options;
  const preview = await createPreview(browser, options);
  const captures = [];
  const problems = [];

  async function saveImage(name) {
    const image = await preview.page.screenshot({
      path: path.join(outputDirectory, `${name}.png`),
    });
    captures.push({ name, image });
  }

  async function capture(name = sceneName) {
    await preview.waitUntilIdle();
    await preview.page.locator(LOADING_TILES_SELECTOR).first().waitFor({ state: 'detached' });
    await preview.waitUntilIdle();
    if (textScale !== 1) {
      await preview.page.evaluate(enlargeText, textScale);
      await preview.waitUntilIdle();
    }
    await saveImage(name);
  }

  try {
    await playScene({ ...preview, capture });
  } catch (error) {
    problems.push(error.stack);
    await saveImage(`${sceneName}-FAILED`);
  }
  problems.push(...new Set(preview.listConsoleErrors()));
  await preview.close();
  return { captures, problems };
}
