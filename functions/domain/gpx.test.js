import { MAX_GPX_BYTES, parseGpx, writeGpx } from './gpx.js';

const POINTS =
  '<trkpt lat="45.9" lon="6.1"><ele>450.5</ele></trkpt><trkpt lon="6.101" lat="45.901"/>';
const SEGMENT = [
  { lat: 45.9, lon: 6.1, ele: 450.5 },
  { lat: 45.901, lon: 6.101, ele: null },
];

const createTrackXml = (name, points = POINTS) =>
  `<gpx version="1.1"><trk><name>${name}</name><trkseg>${points}</trkseg></trk></gpx>`;
const parseText = (text, encoding = 'utf8') =>
  parseGpx(new Uint8Array(Buffer.from(text, encoding)));

describe('parseGpx', () => {
  it('reads the name and the points of a track', () => {
    expect(parseText(createTrackXml('Le Semnoz'))).toEqual({
      name: 'Le Semnoz',
      segments: [SEGMENT],
    });
  });

  it('keeps the segments of several tracks apart and skips empty ones', () => {
    const track = `<trk><trkseg>${POINTS}</trkseg><trkseg/></trk>`;

    expect(parseText(`<gpx>${track}${track}</gpx>`).segments).toEqual([SEGMENT, SEGMENT]);
  });

  it('reads a route when the file has no track', () => {
    const text = `<gpx><rte>${POINTS.replaceAll('trkpt', 'rtept')}</rte></gpx>`;

    expect(parseText(text)).toEqual({ name: null, segments: [SEGMENT] });
  });

  it('reads elements that have a namespace prefix', () => {
    const text = createTrackXml('Tour').replace(/<(\/?)/g, '<$1gpx:');

    expect(parseText(text).segments).toEqual([SEGMENT]);
  });

  it('ignores a byte order mark', () => {
    expect(parseText(`\uFEFF<?xml version="1.0"?>${createTrackXml('Côté')}`).name).toBe('Côté');
  });

  it('decodes a file that declares ISO-8859-1', () => {
    const text = `<?xml version="1.0" encoding="ISO-8859-1"?>${createTrackXml('C\x9cur d\x92été')}`;

    expect(parseText(text, 'latin1').name).toBe('Cœur d’été');
  });

  it('rejects a name in an undeclared encoding', () => {
    expect(() => parseText(createTrackXml('Crête'), 'latin1')).toThrow(/is not valid UTF-8/);
  });

  it.each([
    ['<![CDATA[Lac & col]]>', 'Lac & col'],
    ['Lac &amp; cr&#234;te', 'Lac & crête'],
    ['0042', '0042'],
  ])('reads the name %s as text', (xml, expected) => {
    expect(parseText(createTrackXml(xml)).name).toBe(expected);
  });

  it('accepts decimal commas', () => {
    const text = createTrackXml('Tour', POINTS.replaceAll('.', ','));

    expect(parseText(text).segments).toEqual([SEGMENT]);
  });

  it.each(['', '-32768', '0'])('treats "%s" at every point as no elevation', (ele) => {
    const text = createTrackXml('Tour', POINTS.replace('450.5', ele));

    expect(parseText(text).segments[0].map((point) => point.ele)).toEqual([null, null]);
  });

  it('removes outliers', () => {
    const lats = [45, 45.0001, 45.0002, 45.0003, 45.0004, 45.3];
    const points = lats.map((lat) => `<trkpt lat="${lat}" lon="6"/>`).join('');

    expect(parseText(createTrackXml('Tour', points)).segments[0]).toHaveLength(5);
  });

  it.each([
    [
      'only waypoints',
      '<gpx><wpt lat="1" lon="2"/><wpt lat="3" lon="4"/></gpx>',
      /2 waypoints but no track/,
    ],
    ['no points', '<gpx version="1.1"/>', /no track or route/],
    ['another XML format', '<kml><Document/></kml>', /not GPX/],
    ['too many segments', `<gpx><trk>${'<trkseg/>'.repeat(1001)}</trk></gpx>`, /1001 segments/],
    ['no content', '', /is empty/],
    ['its end cut off', createTrackXml('Tour').slice(0, -20), /truncated/],
    [
      'a latitude out of range',
      createTrackXml('Tour', POINTS.replace('45.901', '459')),
      /Point 2 .*lat="459"/,
    ],
  ])('rejects a file with %s', (_description, text, expected) => {
    expect(() => parseText(text)).toThrow(expected);
  });

  it('rejects a file above the size limit', () => {
    expect(() => parseGpx(new Uint8Array(MAX_GPX_BYTES + 1))).toThrow(/the limit is 30000000/);
  });
});

describe('writeGpx', () => {
  it('writes segments that parse back unchanged', () => {
    const track = { name: 'Tour', segments: [SEGMENT, SEGMENT] };

    expect(parseText(writeGpx(track))).toEqual(track);
  });

  it('keeps markup in the name as text', () => {
    const name = '</name><wpt lat="1"/> & "co"';

    expect(parseText(writeGpx({ name, segments: [SEGMENT] })).name).toBe(name);
  });

  it('credits the source', () => {
    const copyright = { author: 'Mappers', licenseUrl: 'https://example.com/licence' };

    expect(writeGpx({ name: 'Tour', segments: [SEGMENT], copyright })).toMatch(
      /<copyright author="Mappers">\s*<license>https:\/\/example.com\/licence</,
    );
  });
});
