import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { strFromU8 } from 'fflate';
import { MAX_ELEVATION_M, roundTo } from './track.js';
import { removeOutliers } from './trackOutliers.js';

export const MAX_GPX_BYTES = 30_000_000;
// Each segment is stored and drawn on its own.
const MAX_SEGMENT_COUNT = 1000;
export const GPX_MIME_TYPE = 'application/gpx+xml';

// Receivers write values such as -32768 or 9999 when they have no altitude.
const MIN_ELEVATION_M = -500;
const DECLARATION_BYTES = 200;
const SINGLE_BYTE_DECLARATION =
  /^\s*<\?xml[^>]*encoding=["'](iso-8859-1|latin-?1|windows-1252)["']/i;
// The characters of bytes 0x80 to 0x9F in Windows-1252, which ISO-8859-1 files use in practice.
const WINDOWS_1252_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';
const REPEATED_ELEMENTS = new Set(['trk', 'trkseg', 'trkpt', 'rte', 'rtept', 'wpt']);

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'lat' && name !== 'lon',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED_ELEMENTS.has(name),
});
const builder = new XMLBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

/** `reason` is `tooLarge`, `notGpx`, `malformed`, `waypointsOnly` or `noTrack`. */
export class GpxError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'GpxError';
    this.reason = reason;
  }
}

/** Decodes as the XML declaration says. Hermes' `TextDecoder` knows only UTF-8. */
function decodeXml(bytes) {
  const declaration = strFromU8(bytes.subarray(0, DECLARATION_BYTES), true);
  if (!SINGLE_BYTE_DECLARATION.test(declaration)) return strFromU8(bytes);
  return strFromU8(bytes, true).replace(
    /[\x80-\x9f]/g,
    (character) => WINDOWS_1252_CHARACTERS[character.charCodeAt(0) - 0x80],
  );
}

function parseGpxElement(text) {
  if (!text.trim()) throw new GpxError('notGpx', 'The file is empty.');
  if (!/<(\w+:)?gpx[\s>/]/.test(text)) {
    throw new GpxError('notGpx', 'The file is not GPX in UTF-8 or ISO-8859-1: no <gpx> element.');
  }
  if (!/<\/(\w+:)?gpx\s*>|<(\w+:)?gpx[^<>]*\/>/.test(text)) {
    throw new GpxError('malformed', 'The file is truncated: the <gpx> element is not closed.');
  }
  try {
    return parser.parse(text).gpx || {};
  } catch (cause) {
    throw new GpxError('malformed', `The file is not valid XML: ${cause.message}`, { cause });
  }
}

/** Accepts a decimal comma, which some exporters write under a French or German locale. */
function parseDecimal(text) {
  return typeof text === 'string' && text.trim() ? Number(text.replace(',', '.')) : NaN;
}

function parsePoint(element, index) {
  const lat = parseDecimal(element.lat);
  const lon = parseDecimal(element.lon);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new GpxError(
      'malformed',
      `Point ${index + 1} of a segment is invalid: lat="${element.lat}", lon="${element.lon}".`,
    );
  }
  const ele = parseDecimal(element.ele);
  return { lat, lon, ele: ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M ? ele : null };
}

function parseSegments(pointElementLists) {
  if (pointElementLists.length > MAX_SEGMENT_COUNT) {
    throw new GpxError(
      'tooLarge',
      `The file has ${pointElementLists.length} segments; the limit is ${MAX_SEGMENT_COUNT}.`,
    );
  }
  return (
    pointElementLists
      // A receiver without a fix reports 0, 0.
      .map((elements = []) => elements.map(parsePoint).filter(({ lat, lon }) => lat || lon))
      .map(removeOutliers)
      .filter((points) => points.length > 1)
  );
}

/** Planners that have no elevation write 0 at every point. */
function clearPlaceholderElevations(segments) {
  if (segments.some((points) => points.some(({ ele }) => ele))) return segments;
  return segments.map((points) => points.map((point) => ({ ...point, ele: null })));
}

/** A single track's own name describes it better than the file's. */
function findName(gpx, lines) {
  const fileNames = [gpx.metadata?.name, gpx.name];
  const lineNames = lines.map(({ name }) => name);
  const names = lines.length > 1 ? [...fileNames, ...lineNames] : [...lineNames, ...fileNames];
  const name = names.find((candidate) => typeof candidate === 'string' && candidate.trim());
  if (name?.includes('\uFFFD')) {
    throw new GpxError(
      'malformed',
      `The name "${name}" is not valid UTF-8. Save the file as UTF-8, or declare its encoding.`,
    );
  }
  return name ? name.trim().replace(/\s+/g, ' ').normalize('NFC') : null;
}

function createNoTrackError(waypoints = []) {
  return waypoints.length > 0
    ? new GpxError('waypointsOnly', `The file has ${waypoints.length} waypoints but no track.`)
    : new GpxError('noTrack', 'The file has no track or route of at least two points.');
}

/**
 * Reads the tracks of a GPX 1.0 or 1.1 file, or its routes if it has no track.
 *
 * @param bytes a `Uint8Array`.
 * @returns `{ name, segments }`, without outliers. `name` and a point's `ele` can be null.
 * @throws {GpxError}
 */
export function parseGpx(bytes) {
  assertGpxSize(bytes.length);
  const gpx = parseGpxElement(decodeXml(bytes));
  const { trk: tracks = [], rte: routes = [] } = gpx;
  const trackSegments = tracks.flatMap(({ trkseg = [] }) => trkseg).map(({ trkpt }) => trkpt);
  for (const [lines, pointElementLists] of [
    [tracks, trackSegments],
    [routes, routes.map(({ rtept }) => rtept)],
  ]) {
    const segments = parseSegments(pointElementLists);
    if (segments.length > 0) {
      return { name: findName(gpx, lines), segments: clearPlaceholderElevations(segments) };
    }
  }
  throw createNoTrackError(gpx.wpt);
}

export function assertGpxSize(byteCount) {
  if (byteCount > MAX_GPX_BYTES) {
    throw new GpxError(
      'tooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_GPX_BYTES}.`,
    );
  }
}

function toPointElement({ lat, lon, ele }) {
  return {
    '@_lat': lat.toFixed(6),
    '@_lon': lon.toFixed(6),
    ...(Number.isFinite(ele) && { ele: roundTo(ele, 1) }),
  };
}

/**
 * Writes a track as GPX 1.1 text.
 *
 * @param copyright optional `{ author, licenseUrl }` of the track's source.
 */
export function writeGpx({ name, segments, copyright }) {
  // XML cannot carry control characters, even escaped.
  const printableName = name.replace(/\p{Cc}/gu, ' ');
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Embellie',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {
        name: printableName,
        copyright: copyright && { '@_author': copyright.author, license: copyright.licenseUrl },
      },
      trk: {
        name: printableName,
        trkseg: segments.map((points) => ({ trkpt: points.map(toPointElement) })),
      },
    },
  });
}
