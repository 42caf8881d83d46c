import { isOutdoorCategory } from './categories.js';

// `idealRange` is the best top temperature in °C; comfort falls to 0 over `tolerance` °C outside
// it. `rainWeight` is the share of the score that rain can remove.
const PROFILES = {
  beach: { idealRange: [25, 32], tolerance: 12, rainWeight: 0.9 },
  lake: { idealRange: [21, 30], tolerance: 20, rainWeight: 0.8 },
  trail: { idealRange: [14, 24], tolerance: 16, rainWeight: 0.8 },
};
const OUTDOOR_PROFILE = { idealRange: [18, 27], tolerance: 20, rainWeight: 0.7 };
const INDOOR_PROFILE = { idealRange: [15, 28], tolerance: 40, rainWeight: 0.25 };

/**
 * Scores conditions for visiting a place of `category`, from 0 to 1.
 *
 * @param conditions `topTemperature` in °C, and `wetness` from 0 (dry) to 1 (rain throughout).
 */
export function computeComfort(category, { topTemperature, wetness }) {
  const { idealRange, tolerance, rainWeight } =
    PROFILES[category] ?? (isOutdoorCategory(category) ? OUTDOOR_PROFILE : INDOOR_PROFILE);
  const deviation = Math.max(0, idealRange[0] - topTemperature, topTemperature - idealRange[1]);
  return Math.max(0, 1 - deviation / tolerance) * (1 - rainWeight * wetness);
}
