import { scheduleNotificationAsync } from 'expo-notifications';
import { notifications } from './notifications.js';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

test('schedules with a typed date trigger, which does not fire immediately', () => {
  notifications.schedule({ tripId: 'trip-1', time: 1_800_000_000_000, title: 'A', body: 'B' });

  expect(scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'trip-1',
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'trip-reminders' },
  });
});
