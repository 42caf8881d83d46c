// The invalid input that `invalidInput.test.js` checks and the `invalidInput` benchmark times.

const POSITION = { lat: 45.9, lon: 6.13 };
const AREA = { center: POSITION, radiusKm: 10 };
const BOUNDS = [6.1, 45.8, 6.2, 45.9];

/** Valid values of every parameter of each callable function. */
export const CALLABLE_PARAMETERS = {
  deleteAccount: { optional: { shouldDeleteContent: true } },
  findRoute: {
    required: { origin: POSITION, destination: POSITION, travelMode: 'car' },
    optional: { headingDegrees: 90 },
  },
  getAreaManifest: { required: { bounds: BOUNDS, detailLevel: 'overview' } },
  getClimate: { required: POSITION, optional: { category: 'lake', placeId: 'place-1' } },
  getForecast: { required: POSITION },
  listTripCandidates: {
    required: { ...AREA, dayCount: 3 },
    optional: { categories: ['lake'], preferLittleKnown: true },
  },
  moderateContent: {
    required: { targetType: 'photo', targetId: 'photo-1', action: 'publish' },
    optional: { revision: 1, note: 'Checked.' },
  },
  precheckSubmission: {
    required: { ...POSITION, name: 'Test lake', category: 'lake' },
    optional: { placeId: 'lake' },
  },
  searchPlaces: {
    required: { ...AREA, sortBy: 'distance' },
    optional: {
      query: 'lac',
      categories: ['lake'],
      favourableWeatherOnly: false,
      littleKnownOnly: false,
      language: 'fr',
      limit: 10,
      cursor: '1.5:place-1',
    },
  },
  searchTowns: { required: { query: 'ann' }, optional: { biasPosition: POSITION, language: 'fr' } },
  setModeratorRole: { required: { email: 'nobody@example.com', isModerator: true } },
  uploadPhoto: {
    required: { placeId: 'place-1', imageBase64: 'AAAA' },
    optional: { challengeId: '2027-01', photoId: 'photo-1' },
  },
};

const LONG_TEXT = '9'.repeat(5000);
const PLACE_PACK = '/places?startId=-&endId=~';

/** Invalid paths of each HTTP function, by kind of fault. */
export const INVALID_PATHS = {
  getTile: {
    missing: ['/', '/2/1.png'],
    mistyped: ['/a/b/c.png', '/2/1.5/1.png'],
    nonFinite: ['/NaN/0/0.png', '/2/Infinity/0.png'],
    oversized: ['/17/0/0.png', `/2/${LONG_TEXT}/0.png`],
  },
  getPhoto: {
    missing: ['/', '/photo-1'],
    mistyped: ['/photo-1/640.jpg', '/__photo__/display.jpg', '/a%2Fb/display.jpg'],
    nonFinite: ['/photo-1/Infinity.jpg'],
    oversized: [`/${LONG_TEXT}/display.jpg`],
  },
  getOfflinePack: {
    missing: ['/', '/tiles', '/graph?keys=0/1/2', '/graph?version=1', PLACE_PACK],
    mistyped: [
      '/tiles?keys[a]=1',
      '/tiles?keys[0][toString]=1',
      '/graph?version[a]=1&keys=0/1/2',
      `${PLACE_PACK}&bounds=a,b,c,d`,
      `${PLACE_PACK}&bounds[toString]=1`,
    ],
    nonFinite: ['/tiles?keys=NaN/0/0', `${PLACE_PACK}&bounds=-Infinity,45,Infinity,46`],
    oversized: [
      `/tiles?keys=${Array(1000).fill('0/0/0')}`,
      `/graph?version=1&keys=${Array(25).fill('0/1/2')}`,
      `/graph?version=${LONG_TEXT}&keys=0/1/2`,
      `${PLACE_PACK}&bounds=-5,42,8,51`,
    ],
  },
};

const OVERSIZED_ARRAY_LENGTH = 20_000;
const OVERSIZED_STRING_LENGTH = 100_000;
// 10.5 MB once decoded.
const OVERSIZED_IMAGE_LENGTH = 14_000_000;

/** JSON has no Infinity, but the callable protocol decodes this wrapper with `parseFloat`. */
const encodeNumber = (value) => ({
  '@type': 'type.googleapis.com/google.protobuf.Int64Value',
  value: String(value),
});

function listInvalidValues(value, path) {
  if (Array.isArray(value)) {
    const oversized = Array(OVERSIZED_ARRAY_LENGTH).fill(value[0]);
    return { mistyped: ['a', { 0: value[0] }], oversized: [oversized] };
  }
  switch (typeof value) {
    case 'number':
      return {
        mistyped: [String(value), { toString: 1 }],
        nonFinite: [Infinity, -Infinity].map(encodeNumber),
        oversized: [Number.MAX_VALUE],
      };
    case 'string': {
      const length = path === 'imageBase64' ? OVERSIZED_IMAGE_LENGTH : OVERSIZED_STRING_LENGTH;
      return { mistyped: [1, [value], { toString: 1 }], oversized: ['A'.repeat(length)] };
    }
    default:
      return { mistyped: ['a', [1]] };
  }
}

/** Lists `{ fault, path, data }`, where `data` is `container` with one fault under one of `keys`. */
function listFaultyCopies(container, keys, parentPath = '') {
  return keys.flatMap((key) => {
    const value = container[key];
    const path = parentPath ? `${parentPath}.${key}` : key;
    const ownFaults = Object.entries({ missing: [undefined], ...listInvalidValues(value, path) })
      .map(([fault, values]) => values.map((data) => ({ fault, path, data })))
      .flat();
    const nestedFaults =
      typeof value === 'object' ? listFaultyCopies(value, Object.keys(value), path) : [];
    return [...ownFaults, ...nestedFaults].map((faultyValue) => ({
      ...faultyValue,
      data: Object.assign(Array.isArray(container) ? [] : {}, container, {
        [key]: faultyValue.data,
      }),
    }));
  });
}

/** Lists `{ fault, path, data }` for every way to put one fault in a request to `functionName`. */
export function listInvalidRequests(functionName) {
  const { required = {}, optional = {} } = CALLABLE_PARAMETERS[functionName];
  const isOmittedOption = ({ fault, path }) => fault === 'missing' && path in optional;
  return [
    ...listFaultyCopies(required, Object.keys(required)),
    ...listFaultyCopies({ ...required, ...optional }, Object.keys(optional)),
    { fault: 'mistyped', path: 'data', data: [1] },
    { fault: 'oversized', path: 'data', data: 'A'.repeat(OVERSIZED_STRING_LENGTH) },
  ].filter((request) => !isOmittedOption(request));
}
