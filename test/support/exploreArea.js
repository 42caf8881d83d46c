import { screen } from '@testing-library/react-native';

import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { createTestServices } from './createTestServices.js';
import { pressButton, renderApp } from './renderApp.js';
import { seedCatalogue } from './seedCatalogue.js';
import { setWeather } from './weather.js';

const HOME = { lat: 49.7, lon: 4.2 };
export const CASTLE = {
  name: 'Aubry Castle',
  category: 'castle',
  lat: 49.72,
  lon: 4.2,
  popularity: 20,
  description: 'A keep above the river.',
};
export const LAKE = { name: 'Brume Lake', category: 'lake', lat: 49.7, lon: 4.3, popularity: 90 };
export const DISTANT_CAVE = { name: 'Corvol Cave', category: 'cave', lat: 49.35, lon: 4.2 };
const DISTANT_TOWN = { name: 'Zéphyrville', lat: 49.34, lon: 4.2 };

const RAINY_DAY = { precipMm: 9, tMin: 6, tMax: 11, code: 63, windKmh: 30, uvMax: 1 };
export const FINE_DAY = { precipMm: 0, tMin: 14, tMax: 22, code: 0, windKmh: 12, uvMax: 7 };

/** Seeds the places, the town and their weather. The castle's only fine day is today. */
export async function seedExploreArea() {
  await setWeather(CASTLE, { everyDay: RAINY_DAY, days: [FINE_DAY] });
  await setWeather(LAKE, { everyDay: RAINY_DAY });
  await setWeather(HOME, { everyDay: FINE_DAY });
  const { places } = await seedCatalogue({
    places: [CASTLE, LAKE, DISTANT_CAVE],
    towns: [DISTANT_TOWN],
  });
  return { castleId: places[0].id };
}

export async function openExplore({ position = HOME, permissionStatus, ...overrides } = {}) {
  const location = createSimulatedLocation({ position, permissionStatus });
  const services = createTestServices({ location, ...overrides });
  await renderApp(services);
  return services;
}

export const findPlace = ({ name }) =>
  screen.findByRole('button', { name: new RegExp(`^${name}`) });

export async function openMap(options) {
  const services = await openExplore(options);
  await findPlace(CASTLE);
  await pressButton('Map');
  return services;
}
