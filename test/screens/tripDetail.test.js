import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressInstantly,
  restartApp,
  setOnline,
} from '../support/renderApp.js';
import { readStored } from '../support/readStored.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { createStopPlace } from '../support/tripFixtures.js';
import {
  chooseTripMenuItem,
  getDate,
  listMarkerLabels,
  listStopNames,
  openTrip,
  pressCalendarDate,
  renderTripDetail,
  selectDayTab,
} from '../support/tripScreens.js';
import { setWeather } from '../support/weather.js';

const DAY_COLORS = ['#E8620C', '#8B4FE8', '#0A9A8E'];
const DAYS = [['Abbey', 'Bridge'], ['Cove'], ['Dunes']];

// Rain tomorrow, the first day of `RAINY_TRIP`, and none the day after.
const RAINY_AREA = { lat: 44.5, lon: 0.5 };
const RAINY_TRIP = { destLat: 44.5, destLon: 0.5, startDate: getDate(1), endDate: getDate(2) };
let beach;
let museum;

beforeAll(async () => {
  const weather = { days: [0, 9, 0].map((precipMm) => ({ precipMm, tMax: 20 })) };
  const beachPosition = { lat: 44.51, lon: 0.5 };
  await Promise.all([setWeather(RAINY_AREA, weather), setWeather(beachPosition, weather)]);
  const { places } = await seedCatalogue({
    places: [
      { name: 'Long beach', category: 'beach', popularity: 50, ...beachPosition },
      { name: 'Clock museum', category: 'museum', popularity: 50, lat: 44.52, lon: 0.5 },
    ],
  });
  [beach, museum] = places.map(({ id, ...place }) => createStopPlace(id, place.category, place));
});

function getMarkerColor(name) {
  const marker = screen.getByLabelText(new RegExp(`^Day .*: ${name}$`));
  const findColor = (element) => [element.props.style].flat().at(-1)?.backgroundColor;
  return marker.findAll((element) => findColor(element)).map(findColor)[0];
}

describe('removing a stop', () => {
  test('acceptance 5: it leaves the list and the map, and stays gone after a restart', async () => {
    const { trip, services } = await renderTripDetail(DAYS);
    const remainingMarkers = [
      'Day 1, stop 1: Bridge',
      'Day 2, stop 1: Cove',
      'Day 3, stop 1: Dunes',
    ];

    await pressButton('Remove Abbey');
    expect([listStopNames(), listMarkerLabels()]).toEqual([['Bridge'], remainingMarkers]);

    await restartApp(services);
    await openTab('Trips');
    await openTrip(trip.name);
    expect([listStopNames(), listMarkerLabels()]).toEqual([['Bridge'], remainingMarkers]);
  });

  test('Undo puts it back at its index', async () => {
    await renderTripDetail(DAYS);
    await pressButton('Remove Abbey');

    await pressButton('Undo');

    expect(listStopNames()).toEqual(['Abbey', 'Bridge']);
  });

  test("emptying day 2 keeps three tabs and day 3's stops, date and colour", async () => {
    await renderTripDetail(DAYS);
    await selectDayTab(1);

    await pressButton('Remove Cove');
    await selectDayTab(2);

    expect(screen.getAllByRole('tab')).toHaveLength(3);
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/Sat 20/);
    expect(listStopNames()).toEqual(['Dunes']);
    expect(getMarkerColor('Dunes')).toBe(DAY_COLORS[2]);
  });

  test('made offline, it reaches the server when the connection returns', async () => {
    const { trip, services } = await renderTripDetail(DAYS);
    await setOnline(services, false);
    await pressButton('Remove Abbey');
    await restartApp(services);
    const readStop = () => readStored(`tripStops/${trip.id}_Abbey`);
    await expect(readStop()).resolves.toMatchObject({ placeId: 'Abbey' });

    await setOnline(services, true);

    await waitFor(async () => expect(await readStop()).toBeUndefined());
  });
});

describe('moving a stop', () => {
  test('within its day changes the order', async () => {
    await renderTripDetail(DAYS);

    await pressInstantly('Move Abbey');
    await pressButton('Later in the day');

    expect(listStopNames()).toEqual(['Bridge', 'Abbey']);
  });

  test('to another day puts it last there', async () => {
    await renderTripDetail(DAYS);

    await pressInstantly('Move Abbey');
    await userEvent.press(await screen.findByText('Sat 20 June'));

    expect(listMarkerLabels()).toContain('Day 3, stop 2: Abbey');
  });
});

describe('with rain on the first day', () => {
  test('the offer changes nothing until it is accepted, and Undo reverts it', async () => {
    await renderTripDetail([[beach], [museum]], RAINY_TRIP);
    await screen.findByText(/^Rain on \w+\.\sSwap with \w+\?$/);
    await pressButton('Preview');
    expect(
      screen.getByLabelText('Day 1, stop 1: Long beach', { includeHiddenElements: true }),
    ).toBeOnTheScreen();

    await pressButton('Swap the days');
    expect(listStopNames()).toEqual(['Clock museum']);

    await pressButton('Undo');
    expect(listStopNames()).toEqual(['Long beach']);
  });

  test('a declined offer goes away', async () => {
    await renderTripDetail([[beach], [museum]], RAINY_TRIP);
    await pressButton('Preview');

    await pressButton('Keep my plan');

    expect(screen.queryByText(/^Rain on/)).toBeNull();
  });

  test("Regenerate moves the beach to day 2 and remounts its marker in that day's colour", async () => {
    await renderTripDetail([[beach], [museum]], RAINY_TRIP);
    await screen.findByText(/^Rain on/);
    const markerBefore = screen.getByLabelText('Day 1, stop 1: Long beach');

    await chooseTripMenuItem('Regenerate');
    await pressButton('Regenerate');

    const markerAfter = await screen.findByLabelText('Day 2, stop 1: Long beach');
    expect(getMarkerColor('Long beach')).toBe(DAY_COLORS[1]);
    expect(markerAfter === markerBefore).toBe(false);
  });

  test('one tap adds a suggestion to the selected day', async () => {
    await renderTripDetail([[museum]], RAINY_TRIP);

    await pressButton('Add Long beach');

    expect(listStopNames()).toEqual(['Clock museum', 'Long beach']);
  });

  test('Add to trip preselects the dry day for a beach', async () => {
    await renderTripDetail([[museum]], RAINY_TRIP);
    await userEvent.press(await screen.findByText('Long beach'));
    await pressButton('Add to trip');
    await screen.findByRole('tab', { selected: true, name: /Dry/ });

    await pressButton(/^Add to \w+ \d+/);
    await pressButton('Back');

    expect(listMarkerLabels()).toContain('Day 2, stop 1: Long beach');
  });
});

describe('editing the trip', () => {
  async function saveDates(startDate, endDate) {
    await renderTripDetail(DAYS);
    await chooseTripMenuItem('Edit trip');
    await pressCalendarDate(startDate);
    await pressCalendarDate(endDate);
    await pressButton('Save');
  }

  test('a new name and radius keep the stops', async () => {
    await renderTripDetail(DAYS);
    await chooseTripMenuItem('Edit trip');
    await fillField('Trip name', ' Brittany ');
    await userEvent.press(screen.getByRole('radio', { name: '50 km' }));

    await pressButton('Save');

    await screen.findByText('18–20 June · 50 km around Vannes');
    expect(screen.getByRole('heading', { name: 'Brittany' })).toBeOnTheScreen();
    expect(listMarkerLabels()).toHaveLength(4);
  });

  test('new dates keep the stops', async () => {
    await saveDates('2099-06-25', '2099-06-27');

    await screen.findByText('25–27 June · 10 km around Vannes');
    expect(listMarkerLabels()).toContain('Day 3, stop 1: Dunes');
  });

  test('shortening asks first, and keeps the stops by default', async () => {
    await saveDates('2099-06-18', '2099-06-19');
    await screen.findByText('1 stop is on a day that you are removing.');

    await pressButton('Shorten');

    await waitFor(() => expect(listMarkerLabels()).toContain('Day 2, stop 2: Dunes'));
  });

  test('shortening drops the stops when asked to', async () => {
    await saveDates('2099-06-18', '2099-06-19');
    await userEvent.press(await screen.findByRole('checkbox'));

    await pressButton('Remove 1 stop');

    await waitFor(() => expect(listMarkerLabels()).toHaveLength(3));
  });
});

describe('the trip menu', () => {
  test('shares the programme as text', async () => {
    const { services } = await renderTripDetail([['Abbey', 'Bridge'], [], ['Cove']]);

    await chooseTripMenuItem('Share programme');

    expect(services.sharing.shareText).toHaveBeenCalledWith({
      title: 'Gulf of Morbihan',
      message: [
        'Gulf of Morbihan\n18–20 June · 10 km around Vannes',
        'Thu 18 June\n1. Abbey (Village)\n2. Bridge (Village)',
        'Fri 19 June\nFree day',
        'Sat 20 June\n1. Cove (Village)',
      ].join('\n\n'),
    });
  });

  test('opens a duplicate with the same stops', async () => {
    await renderTripDetail(DAYS);

    await chooseTripMenuItem('Duplicate');

    await screen.findByRole('heading', { name: 'Gulf of Morbihan (copy)' });
    expect(listMarkerLabels()).toHaveLength(4);
  });

  test('deletes the trip after a confirmation', async () => {
    await renderTripDetail(DAYS);

    await chooseTripMenuItem('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByText('Plan your first trip.')).toBeOnTheScreen();
  });
});
