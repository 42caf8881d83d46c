import { toCalendarDate } from '@embellie/domain/calendar';
import { computeReminderTime } from '@embellie/domain/reminder';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useServices } from '../../services/ServicesContext.js';
import { IconText } from '../../ui/IconText.js';
import { selectAreRemindersActive } from '../remindersSlice.js';

/** Says when a trip that starts on `startDate` gets its reminder, if it gets one. */
export function ReminderLine({ startDate }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const isActive = useSelector(selectAreRemindersActive);
  const time = isActive && startDate && computeReminderTime({ startDate, now: clock.now() });
  if (!time) return null;

  return (
    <IconText icon="bell-outline">
      {t('reminders.scheduledFor', {
        date: formatDate(toCalendarDate(time), 'full'),
        time: formatTime(time),
      })}
    </IconText>
  );
}
