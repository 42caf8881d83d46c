import { getWeatherCondition } from '@embellie/domain/weather';

import { colors } from '../ui/theme.js';

const CONDITION_ICONS = {
  clear: { icon: 'white-balance-sunny', iconColor: colors.sun },
  partlyCloudy: { icon: 'weather-partly-cloudy', iconColor: colors.paleSun },
  cloudy: { icon: 'weather-cloudy', iconColor: colors.cloud },
  fog: { icon: 'weather-fog', iconColor: colors.cloud },
  drizzle: { icon: 'weather-rainy', iconColor: colors.rain },
  rain: { icon: 'weather-pouring', iconColor: colors.rain },
  showers: { icon: 'weather-partly-rainy', iconColor: colors.rain },
  snow: { icon: 'weather-snowy', iconColor: colors.white },
  thunderstorm: { icon: 'weather-lightning-rainy', iconColor: colors.warning },
};
const UNKNOWN_CONDITION_ICON = { icon: 'thermometer', iconColor: colors.muted };

/** Returns the `{ icon, iconColor }` of a WMO weather code. */
export function getConditionIcon(code) {
  return CONDITION_ICONS[getWeatherCondition(code)] ?? UNKNOWN_CONDITION_ICON;
}
