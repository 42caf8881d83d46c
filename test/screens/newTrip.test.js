import { addCalendarDays, parseCalendarDate } from '@embellie/domain/calendar';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices.js';
import { openTab, pressButton, restartApp, setOnline } from '../support/renderApp.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setTimeZone } from '../support/timeZone.js';
import {
  chooseDestinationAndDates,
  getDate,
  listMarkerLabels,
  listStopNames,
  renderTripsTab,
} from '../support/tripScreens.js';
import { setWeather } from '../support/weather.js';

const KM_PER_DEGREE = 111.2;
const SATURDAY = 6;

const TOWN = { name: 'Planville', lat: 43.5, lon: 0.5 };
const REMOTE_TOWN = { name: 'Lointenay', lat: 43.5, lon: 0.0 };
const PARTIAL_FORECAST_TOWN = { name: 'Quinzac', lat: 43.5, lon: 0.55 };
const WEATHER_FAILURES = [
  ['is slow', { name: 'Tardicourt', lat: 43.5, lon: 0.51 }, { delayMs: 20_000 }],
  ['answers 429', { name: 'Quotaville', lat: 43.5, lon: 0.52 }, { status: 429 }],
  ['answers 500', { name: 'Pannebourg', lat: 43.5, lon: 0.53 }, { status: 500 }],
  ['returns nulls', { name: 'Videmont', lat: 43.5, lon: 0.54 }, { isNull: true }],
];

function createPlace(name, town, distanceKm, popularity) {
  const lat = town.lat + distanceKm / KM_PER_DEGREE;
  return { name, category: 'castle', lat, lon: town.lon, popularity };
}

beforeAll(async () => {
  const nearPlaces = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((km) =>
    createPlace(`Near ${km}`, TOWN, km, 50),
  );
  await seedCatalogue({
    towns: [TOWN, REMOTE_TOWN, PARTIAL_FORECAST_TOWN, ...WEATHER_FAILURES.map(([, town]) => town)],
    places: [
      ...nearPlaces,
      createPlace('Far castle', TOWN, 11, 100),
      createPlace('Remote castle', REMOTE_TOWN, 20, 50),
    ],
  });
  await setWeather(TOWN, { everyDay: { tMax: 21, precipMm: 0 } });
});

async function planTwoDays(town, startDate) {
  await chooseDestinationAndDates(town, startDate, addCalendarDays(startDate, 1));
  await pressButton('Continue with 2 days');
  await userEvent.press(screen.getByRole('radio', { name: '10 km' }));
  await pressButton('Plan my trip');
  await screen.findByLabelText('Trip options');
}

test('acceptance 1: a new account sees the empty state in Trips', async () => {
  await renderTripsTab();

  expect(await screen.findByText('Plan your first trip.')).toBeOnTheScreen();
});

test('takes a place that is no town as the destination', async () => {
  await renderTripsTab();

  await chooseDestinationAndDates({ name: 'Remote castle' }, getDate(1), getDate(2));

  expect(screen.getByText('When are you going to Remote castle?')).toBeOnTheScreen();
});

test('acceptance 2: a trip for next weekend has two days of stops within 10 km and a forecast', async () => {
  const nextSaturday = [1, 2, 3, 4, 5, 6, 7]
    .map(getDate)
    .find((date) => parseCalendarDate(date).getDay() === SATURDAY);
  await renderTripsTab();

  await planTwoDays(TOWN, nextSaturday);

  await waitFor(() => expect(screen.queryAllByText('21°').length).toBe(2));
  expect(screen.getAllByRole('tab').map((tab) => within(tab).getAllByText('21°').length)).toEqual([
    1, 1,
  ]);
  expect(listStopNames()).toHaveLength(4);
  expect(listMarkerLabels()).toEqual(Array(8).fill(expect.stringMatching(/stop [1-4]: Near \d$/)));
});

test('acceptance 3: a trip more than 16 days away shows "forecast not yet available"', async () => {
  await renderTripsTab();

  await planTwoDays(TOWN, getDate(17));

  expect(screen.getAllByText('forecast not yet available')).toHaveLength(2);
});

describe('dates picked in Paris', () => {
  async function planInParis(startDate, endDate, dayCount) {
    setTimeZone('Europe/Paris');
    const clock = { now: () => Date.UTC(2027, 2, 20, 12) };
    const services = await renderTripsTab({ services: createTestServices({ clock }) });
    await chooseDestinationAndDates(TOWN, startDate, endDate);
    await pressButton(`Continue with ${dayCount} days`);
    await pressButton('Plan my trip');
    await screen.findByLabelText('Trip options');
    return services;
  }

  test('stay the same after the device moves to Martinique', async () => {
    const services = await planInParis('2027-04-14', '2027-04-15', 2);

    setTimeZone('America/Martinique');
    await restartApp(services);
    await openTab('Trips');

    expect(await screen.findByText(/^14–15 April/)).toBeOnTheScreen();
  });

  test('give one tab for each day across the clock change', async () => {
    await planInParis('2027-03-27', '2027-03-29', 3);

    const titles = screen.getAllByText(/^\w{3} \d+$/).map((title) => title.props.children);
    expect(titles).toEqual(['Sat 27', 'Sun 28', 'Mon 29']);
  });
});

test('a last forecast day of nulls shows "forecast not yet available", not 0°', async () => {
  const nullDay = { tMin: null, tMax: null, precipMm: null, code: null };
  await setWeather(PARTIAL_FORECAST_TOWN, { days: [...Array(15).fill({ tMax: 21 }), nullDay] });
  await renderTripsTab();

  await planTwoDays(PARTIAL_FORECAST_TOWN, getDate(14));

  await screen.findByText('21°');
  expect(screen.getAllByRole('tab')[1]).toHaveTextContent(/^\w+ \d+forecast not yet available/);
});

test('a range of 31 days is refused with its reason', async () => {
  await renderTripsTab();

  await chooseDestinationAndDates(TOWN, getDate(1), getDate(31));

  expect(await screen.findByText('A trip can last up to 30 days.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a destination without places offers a wider radius, which plans the trip', async () => {
  await renderTripsTab();
  await planTwoDays(REMOTE_TOWN, getDate(1));

  await pressButton('Widen to 25 km');

  await waitFor(() => expect(listStopNames()).toEqual(['Remote castle']));
});

test('a trip saved offline can be planned once the connection returns', async () => {
  const services = await renderTripsTab();
  await chooseDestinationAndDates(REMOTE_TOWN, getDate(1), getDate(2));
  await setOnline(services, false);
  await pressButton('Continue with 2 days');
  await pressButton('Plan my trip');
  await screen.findByText('No programme yet');

  await setOnline(services, true);
  await pressButton('Plan my days');

  await waitFor(() => expect(listStopNames()).toEqual(['Remote castle']));
});

test.each(WEATHER_FAILURES)(
  'a trip saves and opens when the weather server %s',
  async (_, town, override) => {
    await setWeather(town, override);
    await renderTripsTab();

    await planTwoDays(town, getDate(1));

    expect(listStopNames()).toHaveLength(4);
  },
);
