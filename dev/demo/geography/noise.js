import { METRES_PER_DEGREE } from '@embellie/domain/geo';
import createRandom from 'alea';
import { createNoise2D } from 'simplex-noise';

/** The length of a degree of longitude at the latitude of Annecy. */
export const METRES_PER_LON_DEGREE = 77_400;

/**
 * Returns a function from `{ lat, lon }` to smooth noise between -1 and 1. The same `seed` gives
 * the same noise. Each octave after the first has half the wavelength and half the amplitude.
 */
export function createNoise({ seed, wavelengthM, octaveCount = 1 }) {
  const sampleSimplex = createNoise2D(createRandom(seed));
  const amplitudeSum = 2 - 2 ** (1 - octaveCount);

  return function sampleNoise({ lat, lon }) {
    const x = (lon * METRES_PER_LON_DEGREE) / wavelengthM;
    const y = (lat * METRES_PER_DEGREE) / wavelengthM;
    let sum = 0;
    for (let octave = 0; octave < octaveCount; octave += 1) {
      const frequency = 1 << octave;
      sum += sampleSimplex(x * frequency, y * frequency) / frequency;
    }
    return sum / amplitudeSum;
  };
}

/** Returns a function that moves a coordinate by up to `amplitudeM` along each axis. */
export function createDisplacement({ seed, ...noiseOptions }) {
  const sampleNorth = createNoise({ seed: `${seed} north`, ...noiseOptions });
  const sampleEast = createNoise({ seed: `${seed} east`, ...noiseOptions });

  return function displaceCoordinate(coordinate, amplitudeM) {
    return {
      ...coordinate,
      lat: coordinate.lat + (sampleNorth(coordinate) * amplitudeM) / METRES_PER_DEGREE,
      lon: coordinate.lon + (sampleEast(coordinate) * amplitudeM) / METRES_PER_LON_DEGREE,
    };
  };
}
