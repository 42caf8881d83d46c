// Invented weather: a seasonal cycle by latitude, fronts that cross from west to east every few
// days, and local showers. The same coordinate and date always give the same day.
import { RADIANS_PER_DEGREE } from '@embellie/domain/geo';
import { sampleNoise } from './noise.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const YEAR_DAY_COUNT = 365.25;
const WARMEST_DAY_OF_YEAR = 203;
const SOLSTICE_DAY_OF_YEAR = 171;
const FRONT_PERIOD_DAYS = 4.6;
const FRONT_WAVELENGTH_DEGREES = 14;
// Cloudiness runs from about -1.5 (clear) to 1.5 (downpour).
const RAIN_CLOUDINESS = 0.3;
const FINE_CLOUDINESS = -0.45;
const FINE_TEMPERATURE_RANGE = [14, 28];

const roundToTenth = (value) => Math.round(value * 10) / 10;

function computeAnnualCycle(dayIndex, peakDayOfYear) {
  return Math.cos((2 * Math.PI * (dayIndex - peakDayOfYear)) / YEAR_DAY_COUNT);
}

function computeCloudiness({ lat, lon }, dayIndex, season) {
  const phaseShift = 0.4 * sampleNoise(lat / 4, lon / 4, dayIndex / 9);
  const phase = dayIndex / FRONT_PERIOD_DAYS - lon / FRONT_WAVELENGTH_DEGREES + phaseShift;
  const showers = sampleNoise(lat * 4, lon * 3, dayIndex / 2);
  const southernDryness = Math.min(1, Math.max(0, (47 - lat) / 6)) * (0.25 + 0.3 * season);
  return 0.85 * Math.cos(2 * Math.PI * phase) + 0.7 * showers - southernDryness - 0.1 * season;
}

function computeTopTemperature({ lat, lon }, dayIndex, season) {
  const annualMean = Math.min(31, 17 + 0.65 * (46 - Math.abs(lat)));
  const amplitude = Math.min(Math.abs(lat) / 4, 8 + Math.min(2.5, Math.max(-3, 0.3 * lon)));
  const anomaly = 3 * sampleNoise(lat / 3 + 100, lon / 3, dayIndex / 3);
  const relief = 1.5 * sampleNoise(lat * 5, lon * 5, 0);
  return annualMean + amplitude * season + anomaly + relief;
}

function computeUvIndex(lat, dayIndex, cloudiness) {
  const declination = 23.4 * computeAnnualCycle(dayIndex, SOLSTICE_DAY_OF_YEAR);
  const sunHeight = Math.max(0, Math.cos((lat - declination) * RADIANS_PER_DEGREE));
  return 10.5 * sunHeight ** 2.4 * Math.min(1, 0.8 - 0.3 * cloudiness);
}

function selectWeatherCode({ cloudiness, precipMm, tMax }) {
  if (precipMm === 0) {
    const dryCodes = [-0.8, FINE_CLOUDINESS, 0, Infinity];
    return dryCodes.findIndex((maxCloudiness) => cloudiness < maxCloudiness);
  }
  if (tMax < 2) return 73;
  if (precipMm < 2) return 51;
  if (precipMm < 5) return 80;
  return tMax > 25 ? 95 : 63;
}

/**
 * Returns the WeatherDay of `date` at `coordinate`, with `tMean`. With `hasMildSpells`, clear days
 * are mild in every season, so that the good-weather filter finds places in January too.
 */
export function simulateDay(coordinate, date, { hasMildSpells }) {
  const { lat, lon } = coordinate;
  const dayIndex = Date.parse(date) / DAY_MS;
  const season = Math.sign(lat) * computeAnnualCycle(dayIndex, WARMEST_DAY_OF_YEAR);
  const cloudiness = computeCloudiness(coordinate, dayIndex, season);
  const precipMm = roundToTenth(18 * Math.max(0, cloudiness - RAIN_CLOUDINESS) ** 1.2);

  let tMax = computeTopTemperature(coordinate, dayIndex, season) - 2 * cloudiness;
  if (hasMildSpells && cloudiness < FINE_CLOUDINESS) {
    const [min, max] = FINE_TEMPERATURE_RANGE;
    const mildTemperature = Math.min(max, Math.max(min, tMax));
    tMax = mildTemperature + 0.1 * (tMax - mildTemperature);
  }
  const dailyRange = 8.5 + 2 * season - 2 * cloudiness;
  const gustiness = sampleNoise(lat + 200, lon, dayIndex);
  return {
    date,
    tMax: roundToTenth(tMax),
    tMin: roundToTenth(tMax - dailyRange),
    tMean: roundToTenth(tMax - dailyRange / 2),
    precipMm,
    windKmh: roundToTenth(12 + 7 * gustiness + 16 * Math.max(0, cloudiness)),
    uvMax: roundToTenth(computeUvIndex(lat, dayIndex, cloudiness)),
    code: selectWeatherCode({ cloudiness, precipMm, tMax }),
  };
}
