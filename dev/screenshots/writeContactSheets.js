const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

function renderSheet(captures, imageWidth) {
  const figures = captures.map(
    ({ name, image }) =>
      `<div>${name}<img width="${imageWidth}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const columnCount = Math.min(COLUMN_COUNT, captures.length);
  return `<style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 12px;
        padding: 12px; background: #555; color: white; font: 16px/24px sans-serif; }
      img { display: block; }
    </style><main>${figures.join('')}</main>`;
}

/** Writes `captures` (`{ name, image }`), eight to a sheet, to `<pathPrefix>-<number>.png`. */
export async function writeContactSheets(browser, captures, { pathPrefix, imageWidth }) {
  const page = await browser.newPage();
  for (let index = 0; index < captures.length; index += IMAGES_PER_SHEET) {
    const path = `${pathPrefix}-${index / IMAGES_PER_SHEET + 1}.png`;
    await page.setContent(renderSheet(captures.slice(index, index + IMAGES_PER_SHEET), imageWidth));
    await page.locator('main').screenshot({ path });
    console.log(`Contact sheet: ${path}`);
  }
  await page.close();
}
