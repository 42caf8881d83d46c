import { toCalendarDate } from '@embellie/domain/calendar';
import { findLatestStart } from '@embellie/domain/daylight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { useServices } from '../../services/ServicesContext.js';
import { Banner } from '../../ui/Banner.js';
import { colors } from '../../ui/theme.js';

/** The latest start that reaches the `finish` coordinate before sunset. */
export const DaylightAdvice = memo(function DaylightAdvice({ finish, durationMin }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useServices().clock.now();
  const daylight = findLatestStart({ coordinate: finish, durationMin, now });

  if (!daylight) {
    return (
      <Banner icon="weather-night" iconColor={colors.sun} message={t('trails.daylight.tooLong')} />
    );
  }
  const day = toCalendarDate(daylight.latestStart) === toCalendarDate(now) ? 'today' : 'tomorrow';
  return (
    <Banner
      icon="weather-sunset-down"
      iconColor={colors.sun}
      title={t(`trails.daylight.${day}`, { time: formatTime(daylight.latestStart) })}
      message={t('trails.daylight.purpose', { time: formatTime(daylight.sunset) })}
    />
  );
});
