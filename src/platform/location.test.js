import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 45.9, longitude: 6.1 } })),
}));

test("reads the position without Android's settings dialog", async () => {
  expect(await location.getPosition()).toMatchObject({ lat: 45.9, lon: 6.1 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    mayShowUserSettingsDialog: false,
  });
});

test('rejects at once when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(location.getPosition()).rejects.toThrow('Location services are off');
});
