import { toCalendarDate } from '@embellie/domain/calendar';
import { findLatestStart } from '@embellie/domain/daylight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { useServices } from '../../services/ServicesContext.js';
import { IconText } from '../../ui/IconText.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';

/** The latest start that reaches the `finish` coordinate before sunset. */
export const DaylightAdvice = memo(function DaylightAdvice({ finish, durationMin }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useServices().clock.now();
  const daylight = findLatestStart({ coordinate: finish, durationMin, now });

  if (!daylight) {
    return (
      <IconText variant="body" icon="weather-night" iconColor={colors.sun}>
        {t('trails.daylight.tooLong')}
      </IconText>
    );
  }
  const day = toCalendarDate(daylight.latestStart) === toCalendarDate(now) ? 'today' : 'tomorrow';
  return (
    <IconText variant="body" icon="weather-sunset-down" iconColor={colors.sun}>
      <Text variant="bodyStrong">
        {t(`trails.daylight.${day}`, { time: formatTime(daylight.latestStart) })}
      </Text>{' '}
      {t('trails.daylight.purpose', { time: formatTime(daylight.sunset) })}
    </IconText>
  );
});
