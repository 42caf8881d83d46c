import { createSimulatedNotifications } from '../../dev/standIns/createSimulatedNotifications.js';
import { createMemoryStorage } from '../../test/support/createMemoryStorage.js';
import { createTripFixture } from '../../test/support/tripFixtures.js';
import { noticeShown, selectNoticeName } from '../store/noticesSlice.js';
import { restoreStore } from '../store/restoreStore.js';
import { accountChanged } from '../store/sessionSlice.js';
import { tripRemoved, tripSaved } from '../trips/store/tripsSlice.js';
import { syncReminders } from './reminderActions.js';
import { remindersToggled } from './remindersSlice.js';

const saveTrip = (startDate) => tripSaved(createTripFixture([], { startDate }));

/** Dispatches each action on 10 June 2027, with a reminder sync after each. */
async function syncAfterEach(actions, notifications = createSimulatedNotifications()) {
  const clock = { now: () => new Date(2027, 5, 10, 12).getTime() };
  const store = await restoreStore({ storage: createMemoryStorage(), clock, notifications });
  for (const action of actions) {
    store.dispatch(action);
    await store.dispatch(syncReminders((key) => key));
  }
  const times = (await notifications.listScheduled()).map(({ time }) => new Date(time));
  return { times, noticeName: selectNoticeName(store.getState()) };
}

test('moves the reminder with the start date', async () => {
  const { times } = await syncAfterEach([saveTrip('2027-06-18'), saveTrip('2027-06-20')]);
  expect(times).toEqual([new Date(2027, 5, 18, 9)]);
});

test('schedules nothing once the reminder time has passed', async () => {
  expect((await syncAfterEach([saveTrip('2027-06-12')])).times).toEqual([]);
});

test.each([
  ['the trip is deleted', tripRemoved('trip-1')],
  ['reminders are turned off', remindersToggled(false)],
  ['the user signs out', accountChanged({ account: null, records: {} })],
])('cancels the reminder when %s', async (_, action) => {
  expect((await syncAfterEach([saveTrip('2027-06-18'), action])).times).toEqual([]);
});

test('restores the reminder when reminders are turned on again', async () => {
  const actions = [remindersToggled(false), saveTrip('2027-06-18'), remindersToggled(true)];
  expect((await syncAfterEach(actions)).times).toEqual([new Date(2027, 5, 16, 9)]);
});

describe('with the permission denied', () => {
  const notifications = createSimulatedNotifications({ isDenied: true });

  test('says so for the first trip', async () => {
    const { noticeName } = await syncAfterEach([saveTrip('2027-06-18')], notifications);
    expect(noticeName).toBe('remindersDenied');
  });

  test('does not say so again', async () => {
    const actions = [saveTrip('2027-06-18'), noticeShown(), saveTrip('2027-06-20')];
    expect((await syncAfterEach(actions, notifications)).noticeName).toBeNull();
  });
});
