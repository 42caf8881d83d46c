import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 45.9, longitude: 6.1 } })),
  watchPositionAsync: jest.fn(async () => ({})),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

test("reads the position from the GPS, without Android's settings dialog", async () => {
  expect(await location.getPosition()).toMatchObject({ lat: 45.9, lon: 6.1 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('rejects at once when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(location.getPosition()).rejects.toThrow('Location services are off');
});

test("watches the position without Android's settings dialog", () => {
  location.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test.each([
  ['a stationary Android phone', { heading: 0, speed: 0 }, null],
  ['an iPhone with no course', { heading: -1, speed: 2 }, null],
  ['a phone that moves north', { heading: 0, speed: 2 }, 0],
])('converts the heading of %s', async (_, coords, expectedHeading) => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });

  expect((await location.getPosition()).heading).toBe(expectedHeading);
});
