import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices.js';
import { openTab, pressButton } from '../support/renderApp.js';
import { setTimeZone } from '../support/timeZone.js';
import { createTripFixture } from '../support/tripFixtures.js';
import { renderTripsTab } from '../support/tripScreens.js';

/** Starts a new device on 1 March 2027, for an account with one trip on the server. */
async function renderWithTrip(startDate) {
  const services = createTestServices({ clock: { now: () => Date.UTC(2027, 2, 1) } });
  const trip = createTripFixture([], { id: randomUUID(), startDate, endDate: startDate });
  await renderTripsTab({ trips: [trip], services });
  return { trip, notifications: services.notifications };
}

test.each([
  ['Europe/Paris', '2027-03-29', '2027-03-27T08:00:00.000Z'],
  ['Europe/Paris', '2027-11-01', '2027-10-30T07:00:00.000Z'],
  ['Europe/London', '2027-03-29', '2027-03-27T09:00:00.000Z'],
  ['Europe/London', '2027-11-01', '2027-10-30T08:00:00.000Z'],
  ['America/Martinique', '2027-03-29', '2027-03-27T13:00:00.000Z'],
  ['America/Martinique', '2027-11-01', '2027-10-30T13:00:00.000Z'],
])(
  'acceptance 4: in %s, a trip starting on %s has its reminder at 09:00 two days before',
  async (timeZone, startDate, expectedTime) => {
    setTimeZone(timeZone);
    const { notifications } = await renderWithTrip(startDate);

    await waitFor(async () => {
      const reminders = await notifications.listScheduled();
      expect(reminders.map(({ time }) => new Date(time).toISOString())).toEqual([expectedTime]);
    });
  },
);

test('opens the trip when its reminder is tapped', async () => {
  const { trip, notifications } = await renderWithTrip('2027-06-18');

  act(() => notifications.tapReminder(trip.id));

  expect(await screen.findByLabelText('Trip options')).toBeOnTheScreen();
});

test('closes an open sheet when a reminder is tapped', async () => {
  const { trip, notifications } = await renderWithTrip('2027-06-18');
  await openTab('Explore');
  await pressButton('25 km');
  await screen.findByText('Maximum distance');

  act(() => notifications.tapReminder(trip.id));

  await screen.findByLabelText('Trip options');
  expect(screen.queryByText('Maximum distance')).toBeNull();
});
