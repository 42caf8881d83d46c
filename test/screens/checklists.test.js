import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices.js';
import {
  fillField,
  openPlace,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '../support/renderApp.js';
import { readStored } from '../support/readStored.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { createStopPlace } from '../support/tripFixtures.js';
import {
  getDate,
  openTrip,
  renderFirstOfManyTrips,
  renderTripDetail,
} from '../support/tripScreens.js';
import { setWeather } from '../support/weather.js';

const DESTINATION = { lat: 55.9531, lon: -3.1883 };
const WET_DAY = { tMin: 14, tMax: 18, windKmh: 10, precipMm: 9, uvMax: 2 };

const findCheckbox = (name) => screen.findByRole('checkbox', { name });

async function openTripChecklist() {
  const opened = await renderTripDetail([[createStopPlace('Portobello', 'beach')]], {
    destLat: DESTINATION.lat,
    destLon: DESTINATION.lon,
    startDate: getDate(3),
    endDate: getDate(3),
  });
  await pressButton('Checklist');
  return opened;
}

async function reopenTripChecklist({ services, trip }) {
  await restartApp(services);
  await openTab('Trips');
  await openTrip(trip.name);
  await pressButton('Checklist');
}

async function seedBeach() {
  const beach = { name: 'Cramond Beach', category: 'beach', lat: 55.98, lon: -3.3 };
  return (await seedCatalogue({ places: [beach] })).places[0];
}

beforeAll(() => setWeather(DESTINATION, { everyDay: WET_DAY }));

test('suggests a rain jacket with the rain and its day', async () => {
  await openTripChecklist();
  expect(await findCheckbox('Rain jacket')).toHaveTextContent(/9 mm on \w+day/);
});

test('sends a tick made offline when the connection returns', async () => {
  const { services, trip } = await openTripChecklist();
  await setOnline(services, false);
  await userEvent.press(await findCheckbox('Swimsuit and towel'));
  await reopenTripChecklist({ services, trip });

  await setOnline(services, true);

  const path = `checklistItems/${services.firebase.auth.currentUser.uid}_trip_${trip.id}_swimsuit`;
  await waitFor(async () => expect(await readStored(path)).toMatchObject({ checked: true }));
});

describe('a tick with 100 trips of 30 days stored', () => {
  async function openFirstChecklist() {
    const opened = await renderFirstOfManyTrips();
    await pressButton('Checklist');
    for (const label of ['Kite', 'Tent']) {
      await fillField('Add an item', label);
      await pressButton('Add');
    }
    return opened;
  }

  test('re-renders only its row', async () => {
    await openFirstChecklist();
    // A render always replaces an element's props.
    const propsBefore = new Set(screen.getAllByRole('checkbox').map(({ props }) => props));

    await userEvent.press(screen.getByLabelText('Kite'));

    const renderedRows = screen
      .getAllByRole('checkbox')
      .filter(({ props }) => !propsBefore.has(props));
    expect(renderedRows.map(({ props }) => props.accessibilityLabel)).toEqual(['Kite']);
  });

  test("stores only that trip's checklist and its queue entry", async () => {
    const { services, uid } = await openFirstChecklist();
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await userEvent.press(screen.getByLabelText('Kite'));

    const keys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(keys).toEqual([
      `embellie/${uid}/checklists/trip_trip0`,
      expect.stringContaining('/writeQueue/'),
    ]);
  });
});

test('keeps a deleted suggestion deleted after a restart', async () => {
  const opened = await openTripChecklist();
  await pressButton('Delete Picnic');
  await reopenTripChecklist(opened);

  await findCheckbox('Swimsuit and towel');
  expect(screen.queryByRole('checkbox', { name: 'Picnic' })).toBeNull();
});

test('keeps a custom item of a place while signed out', async () => {
  const beach = await seedBeach();
  const services = createTestServices();
  await renderApp(services);
  await openPlace(services, beach.id);
  await pressButton('Checklist');
  fireEvent.changeText(await screen.findByLabelText('Add an item'), ' Kite ');
  await pressButton('Add');

  await restartApp(services);
  await openPlace(services, beach.id);
  await pressButton('Checklist');

  expect(await findCheckbox('Kite')).not.toBeChecked();
});

test("shows a place's twelve months of climate", async () => {
  const beach = await seedBeach();
  const services = createTestServices();
  await renderApp(services);
  await openPlace(services, beach.id);

  expect(await screen.findAllByLabelText(/days? of rain/)).toHaveLength(12);
});

test('labels the typical weather of a trip day beyond the forecast', async () => {
  await renderTripDetail([], { startDate: getDate(60), endDate: getDate(60) });
  expect(await screen.findByText(/^Typical weather in /)).toBeOnTheScreen();
});
