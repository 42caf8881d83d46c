import sharp from 'sharp';

const GPS_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="45,54.0N"/></rdf:RDF></x:xmpmeta>`;
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 54/1 0/1' } };
const START_OF_SCAN = 0xda;

/** The start of a file from an iPhone's camera. */
export const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

/**
 * Returns a 'jpeg' or 'png' with a position in EXIF and XMP. It is stored as 60 x 120 pixels with
 * orientation 6, so that upright it is 120 x 60, white above black.
 */
export function createGeotaggedImage(format) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="60" height="120">
    <rect width="60" height="120"/><rect width="30" height="120" fill="white"/></svg>`;
  return sharp(Buffer.from(svg))
    .withExif(GPS_EXIF)
    .withMetadata({ orientation: 6 })
    .withXmp(GPS_XMP)
    .toFormat(format)
    .toBuffer();
}

/** Lists a JPEG's application and comment segments, which hold all of its metadata. */
export function listMetadataSegments(jpeg) {
  const names = [];
  for (
    let offset = 2;
    jpeg[offset + 1] !== START_OF_SCAN;
    offset += 2 + jpeg.readUInt16BE(offset + 2)
  ) {
    if (jpeg[offset + 1] >= 0xe0) names.push(jpeg.toString('latin1', offset + 4, offset + 8));
  }
  return names;
}
