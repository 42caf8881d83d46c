import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_SIDE_PX,
} from '@embellie/domain/community/photos';
import sharp from 'sharp';

const THUMBNAIL_SIDE_PX = 640;
// An image must fit in one Firestore document.
const MAX_STORED_BYTES = 900_000;
// The last one fits even pure noise.
const JPEG_QUALITIES = [82, 65, 45, 20];
const ACCEPTED_SIGNATURES = ['\xff\xd8\xff', '\x89PNG\r\n\x1a\n'];
const HEIF_SIGNATURE = /^.{4}ftyp(hei[cx]|mif1|avif)/s;
const SIGNATURE_LENGTH = 12;

/** `reason` is `tooLarge`, `unsupportedType`, `tooManyPixels` or `corruptImage`. */
export class ImageError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'ImageError';
    this.reason = reason;
  }
}

export function assertImageSize(byteCount) {
  if (byteCount <= MAX_PHOTO_BYTES) return;
  const message = `The image has ${byteCount} bytes; the limit is 10 MB (${MAX_PHOTO_BYTES} bytes).`;
  throw new ImageError('tooLarge', message);
}

/** Reads the signature itself, so that no other decoder ever sees a user's file. */
function assertAcceptedType(bytes) {
  const header = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  if (ACCEPTED_SIGNATURES.some((signature) => header.startsWith(signature))) return;
  const message = HEIF_SIGNATURE.test(header)
    ? 'The image is HEIC or AVIF; convert it to JPEG or PNG.'
    : 'The file is not a JPEG or PNG image.';
  throw new ImageError('unsupportedType', message);
}

function throwCorruptImage(cause) {
  const detail = cause.message.split('\n')[0];
  throw new ImageError('corruptImage', `The image is damaged or truncated: ${detail}`, { cause });
}

async function assertPixelCount(image) {
  const { width, height } = await image.metadata().catch(throwCorruptImage);
  if (width * height <= MAX_PHOTO_PIXELS) return;
  const message = `The image has ${width} x ${height} pixels; the limit is ${MAX_PHOTO_PIXELS}.`;
  throw new ImageError('tooManyPixels', message);
}

function fitWithin(image, sidePx) {
  return image.resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true });
}

async function encodeJpeg(pixels, sidePx) {
  for (const quality of JPEG_QUALITIES) {
    const image = fitWithin(sharp(pixels.data, { raw: pixels.info }), sidePx);
    const bytes = await image.jpeg({ quality }).toBuffer();
    if (bytes.length <= MAX_STORED_BYTES) return bytes;
  }
  throw new ImageError('tooLarge', `The image does not compress to ${MAX_STORED_BYTES} bytes.`);
}

/**
 * Returns `{ width, height, display, thumbnail }`: upright sRGB JPEGs of the Buffer `bytes`. They
 * are encoded from raw pixels, so no metadata of the original reaches them.
 *
 * @throws {ImageError}
 */
export async function processImage(bytes) {
  assertImageSize(bytes.length);
  assertAcceptedType(bytes);
  // Some phone cameras write JPEGs that decode with a warning.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  await assertPixelCount(image);
  const { data, info } = await fitWithin(image, MAX_PHOTO_SIDE_PX)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptImage);
  const { width, height, channels } = info;
  const pixels = { data, info: { width, height, channels } };
  return {
    width,
    height,
    display: await encodeJpeg(pixels, MAX_PHOTO_SIDE_PX),
    thumbnail: await encodeJpeg(pixels, THUMBNAIL_SIDE_PX),
  };
}
