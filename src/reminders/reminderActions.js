import { computeReminderTime } from '@embellie/domain/reminder';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import { noticeRaised } from '../store/noticesSlice.js';
import { selectTrips } from '../trips/store/tripsSlice.js';
import {
  permissionAsked,
  permissionRead,
  remindersToggled,
  selectReminderSettings,
} from './remindersSlice.js';

// iOS keeps only this many pending notifications.
const MAX_REMINDER_COUNT = 64;

const runInOrder = pLimit(1);

function listDueReminders(state, now, t) {
  if (!selectReminderSettings(state).isEnabled) return [];
  return selectTrips(state)
    .map((trip) => ({
      tripId: trip.id,
      time: computeReminderTime({ startDate: trip.startDate, now })?.getTime(),
      title: t('reminders.notification.title', { name: trip.name }),
      body: t('reminders.notification.body', { destination: trip.destName }),
    }))
    .filter(({ time }) => time)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Prompts for the first reminder only, and says once if it is denied. */
const resolvePermission = (hasReminders, t) => async (dispatch, getState, extra) => {
  const { notifications } = extra.services;
  const shouldAsk = hasReminders && !selectReminderSettings(getState()).hasAskedPermission;
  const permission = await (shouldAsk
    ? notifications.requestPermission(t('reminders.title'))
    : notifications.getPermission());
  if (shouldAsk) dispatch(permissionAsked());
  if (shouldAsk && !permission.isGranted) dispatch(noticeRaised('remindersDenied'));
  dispatch(permissionRead(permission));
  return permission;
};

async function replaceScheduledReminders(notifications, reminders) {
  const scheduledReminders = await notifications.listScheduled();
  const isMissingFrom = (list) => (reminder) =>
    !list.some((other) => shallowEqual(other, reminder));

  for (const { tripId } of scheduledReminders.filter(isMissingFrom(reminders))) {
    await notifications.cancel(tripId);
  }
  for (const reminder of reminders.filter(isMissingFrom(scheduledReminders))) {
    await notifications.schedule(reminder);
  }
}

/** A thunk that makes the device's scheduled reminders match the stored trips. */
export function syncReminders(t) {
  return (dispatch, getState, { services }) =>
    runInOrder(async () => {
      const reminders = listDueReminders(getState(), services.clock.now(), t);
      const { isGranted } = await dispatch(resolvePermission(reminders.length > 0, t));
      await replaceScheduledReminders(services.notifications, isGranted ? reminders : []);
    });
}

/** A thunk that turns reminders on, through the system prompt or else the system settings. */
export function enableReminders(t) {
  return async (dispatch, getState, { services }) => {
    const { isGranted, canAskAgain } = await services.notifications.getPermission();
    dispatch(permissionAsked());
    dispatch(remindersToggled(true));
    if (!isGranted && !canAskAgain) await services.linking.openSettings();
    else
      dispatch(
        permissionRead(await services.notifications.requestPermission(t('reminders.title'))),
      );
  };
}
