import { createNorthwardSegment } from '../../test/support/tracks.js';
import { decodeTrack, encodeTrack } from './track.js';
import { decodeOutline, encodeOutline } from './trackOutline.js';

describe('encodeTrack', () => {
  it('keeps segments, sea level and missing elevations through a round trip', () => {
    const segments = [
      [
        { lat: 45.123456, lon: -2.654321, ele: 0 },
        { lat: 45.2, lon: -2.7, ele: null },
      ],
      [
        { lat: 46, lon: 6, ele: -3.5 },
        { lat: 46.1, lon: 6, ele: 2410.2 },
      ],
    ];

    expect(decodeTrack(encodeTrack(segments))).toEqual(segments);
  });

  it('thins a very long track and keeps its last point', () => {
    const elevations = Array.from({ length: 50_000 }, (_, index) => index / 10);

    const [points] = decodeTrack(encodeTrack([createNorthwardSegment(elevations, { stepM: 1 })]));

    expect(points).toHaveLength(16_668);
    expect(points.at(-1).ele).toBe(4999.9);
  });
});

describe('encodeOutline', () => {
  it('centres a straight track in the square, north at the top', () => {
    const outline = encodeOutline([createNorthwardSegment([0, 0, 0, 0])]);

    expect(decodeOutline(outline)).toEqual([
      [
        [50, 100],
        [50, 0],
      ],
    ]);
  });

  it('simplifies a long zigzag to at most 80 points', () => {
    const zigzag = Array.from({ length: 500 }, (_, index) => ({
      lat: 45 + index / 5000,
      lon: 6 + (index % 2) / 100,
    }));

    expect(decodeOutline(encodeOutline([zigzag]))[0].length).toBeLessThanOrEqual(80);
  });
});
