import { createNorthwardSegment } from '../../test/support/tracks.js';
import { removeOutliers } from './trackOutliers.js';

const RECORDING = createNorthwardSegment(Array(30).fill(500), { stepM: 10 });
const FIX_8_KM_AWAY = { lat: 45, lon: 6.1, ele: 740 };
const FIX_21_KM_AWAY = { lat: 45.19, lon: 6.1, ele: 780 };

describe('removeOutliers', () => {
  it('removes the last two fixes when they jump away', () => {
    expect(removeOutliers([...RECORDING, FIX_8_KM_AWAY, FIX_21_KM_AWAY])).toEqual(RECORDING);
  });

  it('removes a stale first fix', () => {
    expect(removeOutliers([FIX_8_KM_AWAY, ...RECORDING])).toEqual(RECORDING);
  });

  it('removes a spike of 400 m within the track', () => {
    const spike = { lat: 45.001, lon: 6.005, ele: 500 };

    expect(removeOutliers(RECORDING.toSpliced(12, 0, spike, spike))).toEqual(RECORDING);
  });

  it('keeps every point of a sparse planned track', () => {
    const planned = [...createNorthwardSegment([1, 2, 3, 4], { stepM: 1500 }), FIX_21_KM_AWAY];

    expect(removeOutliers(planned)).toEqual(planned);
  });

  it('keeps both sides of a long straight leg', () => {
    const farSide = createNorthwardSegment(Array(30).fill(500), {
      stepM: 10,
      start: FIX_8_KM_AWAY,
    });

    expect(removeOutliers([...RECORDING, ...farSide])).toHaveLength(60);
  });
});
