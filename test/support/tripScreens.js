import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { getDate } from '../../dev/getDate.js';
import { commitWrites } from '../../src/services/commitWrites.js';
import { flushRecords } from '../../src/store/startSync.js';
import { tripSaved } from '../../src/trips/store/tripsSlice.js';
import { buildCreationEntry } from '../../src/trips/store/tripWrites.js';
import { createTestServices } from './createTestServices.js';
import { openTab, pressButton, renderApp, signUpTestUser } from './renderApp.js';
import { restoreSignedInStore } from './restoreSignedInStore.js';
import { createStopPlace, createTripFixture, FUTURE_DATES } from './tripFixtures.js';

export { getDate };

/** Starts the app on the Trips tab of a new account that has `trips` on the server. */
export async function renderTripsTab({ trips = [], services = createTestServices() } = {}) {
  const { uid } = await signUpTestUser(services);
  for (const trip of trips) {
    await commitWrites(services.firebase, uid, buildCreationEntry(trip, { uid, now: Date.now() }));
  }
  await renderApp(services);
  await openTab('Trips');
  return services;
}

/** Starts the app on Trip Detail, by default in 2099. Takes the arguments of `createTripFixture`. */
export async function renderTripDetail(days, overrides, services) {
  const trip = createTripFixture(days, { id: randomUUID(), ...FUTURE_DATES, ...overrides });
  const usedServices = await renderTripsTab({ trips: [trip], services });
  await openTrip(trip.name);
  return { trip, services: usedServices };
}

/** Starts the app offline with 100 stored trips of 30 days, on the one named "Trip 0". */
export async function renderFirstOfManyTrips() {
  // Ten columns of stops, far enough apart for no marker to be moved aside.
  const days = Array.from({ length: 30 }, (_, day) =>
    [...'abcd'].map((letter, order) => {
      const index = day * 4 + order;
      const position = { lat: 47.6 + Math.floor(index / 10) / 100, lon: -2.8 + (index % 10) / 100 };
      return createStopPlace(`${day}${letter}`, 'village', position);
    }),
  );
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await disableNetwork(services.firebase.db);
  const { uid } = await signUpTestUser(services);
  const store = await restoreSignedInStore(services.storage, uid);
  for (let index = 0; index < 100; index++) {
    const fields = { id: `trip${index}`, name: `Trip ${index}`, createdAt: index };
    store.dispatch(tripSaved(createTripFixture(days, { ...fields, endDate: '2027-07-17' })));
  }
  await store.dispatch(flushRecords());
  await renderApp({ ...services, clock: { now: () => Date.UTC(2027, 0, 1) } });
  await openTab('Trips');
  await openTrip('Trip 0');
  return { services, uid };
}

export async function openTrip(name) {
  await userEvent.press(await screen.findByText(name));
  await screen.findByLabelText('Trip options');
}

export async function chooseTripMenuItem(label) {
  await pressButton('Trip options');
  await pressButton(label);
}

export async function selectDayTab(dayIndex) {
  await userEvent.press(screen.getAllByRole('tab')[dayIndex]);
}

/** Presses a date of the form's calendar, turning to later months until it shows. */
export async function pressCalendarDate(date) {
  const options = { dateStyle: 'long', timeZone: 'UTC' };
  const label = new Date(date).toLocaleDateString('en-GB', options);
  await screen.findByLabelText('Next month');
  while (!screen.queryByLabelText(label))
    await userEvent.press(screen.getByLabelText('Next month'));
  await userEvent.press(screen.getByLabelText(label));
}

export async function chooseDestinationAndDates(town, startDate, endDate) {
  await pressButton('New trip');
  const searchField = await screen.findByPlaceholderText('Search for a town');
  await act(async () => fireEvent.changeText(searchField, town.name));
  await userEvent.press(await screen.findByText(town.name));
  await pressCalendarDate(startDate);
  await pressCalendarDate(endDate);
}

const listLabels = (pattern) =>
  screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);

/** Lists the names in the selected day's rows. */
export function listStopNames() {
  return listLabels(/^Remove /).map((label) => label.replace('Remove ', ''));
}

/** Lists the map's markers as "Day 1, stop 1: name". */
export function listMarkerLabels() {
  return listLabels(/^Day \d+, stop/);
}
