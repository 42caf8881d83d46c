import { countDaysBetween } from '@embellie/domain/calendar';
import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useToday } from '../../services/useToday.js';
import { IconText } from '../../ui/IconText.js';
import { categoryStyles, colors } from '../../ui/theme.js';

const APPEARANCE_BY_FIELD = {
  precipMm: { icon: 'weather-pouring', color: colors.rain },
  uvMax: { icon: 'white-balance-sunny', color: colors.sun },
  tMax: { icon: 'thermometer-high', color: colors.warning },
  tMin: { icon: 'thermometer-low' },
  windKmh: { icon: 'weather-windy' },
};

/** Why an item is suggested: a place, or a forecast figure and its day. */
export function ItemReason({ reason: { place, field, value, date } }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTemperature, language } = useFormatters();
  const today = useToday();

  if (place) {
    return (
      <IconText icon={categoryStyles[place.category].icon} numberOfLines={1}>
        {getLocalizedName(place, language)}
      </IconText>
    );
  }
  const isWeekdayAmbiguous = countDaysBetween(today, date) >= 7;
  return (
    <IconText {...APPEARANCE_BY_FIELD[field]}>
      {t(`checklists.reasons.${field}`, {
        value: formatNumber(value),
        temperature: formatTemperature(value),
        day: formatDate(date, isWeekdayAmbiguous ? 'full' : 'weekday'),
      })}
    </IconText>
  );
}
