import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createFakeMap } from '../support/createFakeMap.js';
import {
  CASTLE,
  DISTANT_CAVE,
  findPlace,
  FINE_DAY,
  LAKE,
  openExplore,
  openMap,
  seedExploreArea,
} from '../support/exploreArea.js';
import { pressButton, restartApp, setOnline } from '../support/renderApp.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setWeather } from '../support/weather.js';

const NO_PLACES_MESSAGE = 'No places match. Widen the distance or clear filters.';

const CROWDED_AREA = { lat: 47.2, lon: 3.9 };
const CROWDED_PLACES = Array.from({ length: 60 }, (_, index) => ({
  name: `Lookout ${index + 1}`,
  category: 'viewpoint',
  lat: CROWDED_AREA.lat + (index + 1) / 2000,
  lon: CROWDED_AREA.lon,
  popularity: index + 1,
}));

beforeAll(async () => {
  await seedExploreArea();
  await setWeather(CROWDED_AREA, { everyDay: FINE_DAY });
  await seedCatalogue({ places: CROWDED_PLACES });
});

const queryPlace = ({ name }) => screen.queryByRole('button', { name: new RegExp(`^${name}`) });
const listResultNames = () =>
  screen.getByTestId('explore-results').props.data.map(({ name }) => name);

/** A result's row can show the same text, so the query is limited to the origin's button. */
async function findOriginText(text) {
  return within(await screen.findByHintText('Search around another town')).findByText(text);
}

async function typeSearch(text) {
  const field = await screen.findByRole('searchbox');
  await act(async () => fireEvent(field, 'focus'));
  await act(async () => fireEvent.changeText(field, text));
}

describe('list', () => {
  test('shows the places within 25 km, nearest first', async () => {
    await openExplore();

    expect(await findPlace(CASTLE)).toHaveTextContent(/Castle · 2\.2 km/);
    expect(listResultNames()).toEqual(['Aubry Castle', 'Brume Lake']);
  });

  test("shows the weather of a place's area on its row", async () => {
    await openExplore();

    expect(await within(await findPlace(CASTLE)).findByLabelText(/sunny, 22°$/)).toBeVisible();
  });

  test('sorts by popularity', async () => {
    await openExplore();

    await pressButton('Popular');

    await screen.findByText('Most popular');
    expect(listResultNames()).toEqual(['Brume Lake', 'Aubry Castle']);
  });

  test('filters by category', async () => {
    await openExplore();

    await pressButton('Type');
    await pressButton('Lake');
    await pressButton('Done');

    await waitFor(() => expect(listResultNames()).toEqual(['Brume Lake']));
  });

  test('is hidden from screen readers while a sheet covers it', async () => {
    await openExplore();

    await pressButton('Type');

    expect(screen.queryByRole('searchbox')).toBeNull();
  });

  test('dismisses the keyboard, which would cover a filter sheet', async () => {
    await openExplore();
    await typeSearch('');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Type');

    expect(dismiss).toHaveBeenCalled();
  });

  test('filters by good weather', async () => {
    await openExplore();

    await pressButton('Good weather');

    await waitFor(() => expect(listResultNames()).toEqual(['Aubry Castle']));
  });

  test('filters by little-known places', async () => {
    await openExplore();

    await pressButton('Little-known');

    await waitFor(() => expect(listResultNames()).toEqual(['Aubry Castle']));
  });

  test('offers a wider distance when no place matches', async () => {
    await openExplore({ position: { lat: 49.05, lon: 4.2 } });
    await screen.findByText(NO_PLACES_MESSAGE);

    await pressButton('Widen to 50 km');

    expect(await findPlace(DISTANT_CAVE)).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    await openExplore({ position: CROWDED_AREA });

    await pressButton('Show more places');

    await waitFor(() => expect(listResultNames()).toHaveLength(60));
  });

  test('picks a popular place for the weekend, beyond the first page', async () => {
    await openExplore({ position: CROWDED_AREA });

    await screen.findByText('Best this weekend');

    expect(await screen.findByText('Lookout 60')).toBeVisible();
  });

  test('shows the stored results, with their age, after an offline restart', async () => {
    const services = await openExplore();
    await findPlace(CASTLE);

    await setOnline(services, false);
    await restartApp(services);

    expect(await screen.findByText('Saved copy, updated just now')).toBeVisible();
    expect(queryPlace(CASTLE)).toBeVisible();
  });

  test('does not report a failed search as an empty one', async () => {
    const services = await openExplore();
    await findPlace(CASTLE);

    await setOnline(services, false);
    await pressButton('Popular');

    expect(await screen.findByText('You are offline')).toBeVisible();
    expect(screen.queryByText(NO_PLACES_MESSAGE)).toBeNull();
  });
});

describe('search', () => {
  test('offers a match beyond the radius', async () => {
    await openExplore();

    await typeSearch('corvol');

    await screen.findByText('Further away');
    expect(queryPlace(DISTANT_CAVE)).toBeVisible();
  });

  test('lists a chosen town among the recent searches', async () => {
    await openExplore();
    await typeSearch('zephyrville');
    await pressButton(/^Zéphyrville/);
    await findOriginText('Near Zéphyrville');

    await typeSearch('');

    expect(screen.getByRole('button', { name: /^Zéphyrville/ })).toBeVisible();
  });
});

describe('location', () => {
  test('explains the permission before asking for it', async () => {
    const { location } = await openExplore({ permissionStatus: 'undetermined' });
    await screen.findByText('Where shall we go?');
    expect(await location.getPermission()).toMatchObject({ status: 'undetermined' });

    await pressButton('Use my location');

    expect(await findPlace(CASTLE)).toBeVisible();
  });

  test("names the nearest result's town, whatever the filters", async () => {
    await openExplore({ position: DISTANT_CAVE });
    await findOriginText('Near Zéphyrville');

    await pressButton('Type');
    await pressButton('Beach');
    await pressButton('Done');

    await screen.findByText(NO_PLACES_MESSAGE);
    expect(screen.getByText('Near Zéphyrville')).toBeOnTheScreen();
  });

  test('uses the searched town, also after a restart, when location is denied', async () => {
    const services = await openExplore({ permissionStatus: 'denied' });
    await typeSearch('zephyrville');
    await pressButton(/^Zéphyrville/);
    await findPlace(DISTANT_CAVE);

    await restartApp(services);

    expect(await findPlace(DISTANT_CAVE)).toBeVisible();
  });
});

describe('map', () => {
  test("selects a place's card when its marker is pressed", async () => {
    await openMap();

    await userEvent.press(screen.getByLabelText('Brume Lake'));

    expect(await findPlace(LAKE)).toBeSelected();
  });

  test('moves to a place when its card is swiped into view', async () => {
    const { map } = await openMap();
    const carousel = screen.getByTestId('explore-carousel');

    await userEvent.scrollTo(carousel, { x: carousel.props.snapToInterval });

    await waitFor(() =>
      expect(map.cameraCommands.at(-1)).toEqual({
        camera: { center: { latitude: 49.7, longitude: 4.3 } },
      }),
    );
  });

  test('searches the area that the user panned to', async () => {
    await openMap();
    const region = { latitude: 49.35, longitude: 4.2, latitudeDelta: 0.1, longitudeDelta: 0.1 };

    fireEvent(screen.getByTestId('map'), 'panDrag');
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
    await pressButton('Search this area');

    expect(await findPlace(DISTANT_CAVE)).toBeVisible();
  });

  test('renders no marker again on a keystroke', async () => {
    const { map } = await openMap();
    const renderCount = map.markerRenders.length;

    await typeSearch('a');

    expect(map.markerRenders).toHaveLength(renderCount);
  });

  test('shows our tiles, uncached, on the outdoor map', async () => {
    const { functionsUrl } = await openMap();

    await userEvent.press(screen.getByRole('switch', { name: 'Outdoor map' }));

    const tiles = screen.getByTestId('map-tiles');
    expect(tiles).toHaveProp('urlTemplate', `${functionsUrl}/getTile/{z}/{x}/{y}.png`);
    expect(tiles).not.toHaveProp('tileCachePath');
  });

  test('shows a message instead of the map in a build without a maps key', async () => {
    await openMap({ map: createFakeMap({ isAvailable: false }) });

    expect(screen.getByText('The map is not available in this version of the app.')).toBeVisible();
    expect(screen.queryByTestId('map')).toBeNull();
  });
});
