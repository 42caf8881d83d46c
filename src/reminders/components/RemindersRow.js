import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
import { ListRow } from '../../ui/ListRow.js';
import { Switch } from '../../ui/Switch.js';
import { enableReminders } from '../reminderActions.js';
import {
  remindersToggled,
  selectAreRemindersActive,
  selectReminderSettings,
} from '../remindersSlice.js';

export function RemindersRow() {
  const { t } = useTranslation();
  const { errorReporter } = useServices();
  const dispatch = useDispatch();
  const isActive = useSelector(selectAreRemindersActive);
  const { isBlocked } = useSelector(selectReminderSettings);

  function handleChange(shouldEnable) {
    if (shouldEnable) dispatch(enableReminders(t)).catch(errorReporter.report);
    else dispatch(remindersToggled(false));
  }

  return (
    <ListRow
      icon="bell-outline"
      title={t('reminders.toggle')}
      subtitle={isBlocked ? t('reminders.blocked') : t('reminders.hint')}
      trailing={
        <Switch
          accessibilityLabel={t('reminders.toggle')}
          value={isActive}
          onValueChange={handleChange}
        />
      }
    />
  );
}
