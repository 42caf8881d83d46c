import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@embellie/domain/calendar';
import { screen, userEvent } from '@testing-library/react-native';
import { commitWrites } from '../../src/services/commitWrites.js';
import { buildCreationEntry } from '../../src/trips/store/tripWrites.js';
import { createTestServices } from './createTestServices.js';
import { openTab, pressButton, renderApp, signUpTestUser } from './renderApp.js';
import { createTripFixture } from './tripFixtures.js';

/** Returns the date `dayOffset` days from today in France, where a test's forecast starts. */
export function getDate(dayOffset) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
  return addCalendarDays(today, dayOffset);
}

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

/** Starts the app on Trip Detail. The arguments are those of `createTripFixture`. */
export async function renderTripDetail(days, overrides, services) {
  const trip = createTripFixture(days, { id: randomUUID(), ...overrides });
  const usedServices = await renderTripsTab({ trips: [trip], services });
  await openTrip(trip.name);
  return { trip, services: usedServices };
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
