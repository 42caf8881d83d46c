import alea from 'alea';
import sharp from 'sharp';
import {
  createGeotaggedImage,
  HEIC_HEADER,
  listMetadataSegments,
} from '../../test/support/photoFiles.js';
import { processImage } from './processImage.js';

const createImage = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

async function readBrightness(jpeg, left, top) {
  const pixel = sharp(jpeg).extract({ left, top, width: 1, height: 1 });
  return (await pixel.raw().toBuffer())[0];
}

describe.each(['jpeg', 'png'])('a rotated, geotagged %s', (format) => {
  test('starts with a position in EXIF and XMP', async () => {
    const { exif, xmp } = await sharp(await createGeotaggedImage(format)).metadata();
    expect([exif.length > 0, xmp.includes('GPSLatitude')]).toEqual([true, true]);
  });

  test('comes out upright', async () => {
    const { width, height, display } = await processImage(await createGeotaggedImage(format));
    expect({ width, height }).toEqual({ width: 120, height: 60 });
    expect(await readBrightness(display, 100, 10)).toBeGreaterThan(240);
  });

  test.each(['display', 'thumbnail'])('leaves no metadata in the %s image', async (size) => {
    const image = await processImage(await createGeotaggedImage(format));
    expect(listMetadataSegments(image[size])).toEqual([]);
  });
});

test('scales a large photo to 1,600 px and its thumbnail to 640 px', async () => {
  const { width, thumbnail } = await processImage(await createImage(4000, 3000).jpeg().toBuffer());
  expect([width, (await sharp(thumbnail).metadata()).width]).toEqual([1600, 640]);
});

test('keeps even noise within 900 KB', async () => {
  const random = alea('noise');
  const pixels = Uint8Array.from({ length: 1600 * 1600 * 3 }, () => random() * 256);
  const noise = sharp(pixels, { raw: { width: 1600, height: 1600, channels: 3 } });
  const { display } = await processImage(await noise.png({ compressionLevel: 0 }).toBuffer());
  expect(display.length).toBeLessThanOrEqual(900_000);
});

test('shows transparency as white', async () => {
  const { display } = await processImage(await createImage(8, 8, '#0000').png().toBuffer());
  expect(await readBrightness(display, 4, 4)).toBe(255);
});

test.each([
  ['cmyk', 'jpeg'],
  ['b-w', 'jpeg'],
  ['rgb16', 'png'],
  ['grey16', 'png'],
])('keeps the brightness of a %s %s', async (colourspace, format) => {
  const image = createImage(8, 8, '#808080').toColourspace(colourspace).toFormat(format);
  const { display } = await processImage(await image.toBuffer());
  expect(Math.abs((await readBrightness(display, 4, 4)) - 128)).toBeLessThan(20);
});

describe('refuses', () => {
  test('a HEIC file by name', () => expect(processImage(HEIC_HEADER)).rejects.toThrow('HEIC'));

  test.each([
    ['a text file', Buffer.from('Not a photo')],
    ['an SVG file', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['an empty file', Buffer.alloc(0)],
  ])('%s', (name, bytes) =>
    expect(processImage(bytes)).rejects.toMatchObject({ reason: 'unsupportedType' }),
  );

  test('a file over 10 MB', () =>
    expect(processImage(Buffer.alloc(10 * 1024 * 1024 + 1))).rejects.toMatchObject({
      reason: 'tooLarge',
    }));

  test('a truncated JPEG', async () => {
    const bytes = await createImage(800, 600).jpeg().toBuffer();
    await expect(processImage(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      reason: 'corruptImage',
    });
  });

  test('a small file that declares 400 megapixels', async () => {
    const bytes = await createImage(8, 8).jpeg().toBuffer();
    const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(20_000, frameOffset + 5);
    bytes.writeUInt16BE(20_000, frameOffset + 7);
    await expect(processImage(bytes)).rejects.toThrow('20000 x 20000 pixels');
  });
});
