import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

const POSITION_TIMEOUT_MS = 12_000;
const LAST_KNOWN_MAX_AGE_MS = 120_000;
// Android's settings dialog sends the app to the background, and each return reads the position.
// Declining it also fails a request that the GPS alone could serve.
const COMMON_OPTIONS = { mayShowUserSettingsDialog: false };
const POSITION_OPTIONS = {
  ...COMMON_OPTIONS,
  // Android's balanced accuracy rarely uses the GPS, so it finds no position without a network.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
};
const WATCH_OPTIONS = {
  ...COMMON_OPTIONS,
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 3,
};

const toPermission = ({ status, canAskAgain }) => ({ status, canAskAgain });

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown course or speed as -1. Android reports both as 0.
    heading: coords.heading >= 0 && coords.speed > 0 ? coords.heading : null,
    speedMps: coords.speed >= 0 ? coords.speed : null,
    timestamp,
  };
}

/** Returns an unsubscribe function that also works before `subscriptionPromise` resolves. */
function toUnsubscribe(subscriptionPromise, onError) {
  const settledPromise = subscriptionPromise.catch((error) => {
    onError?.(error);
  });
  return () => {
    settledPromise.then((subscription) => subscription?.remove());
  };
}

export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  /** Rejects when location services are off or no fix arrives in time. */
  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off');
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS })) ??
      (await pTimeout(Location.getCurrentPositionAsync(POSITION_OPTIONS), {
        milliseconds: POSITION_TIMEOUT_MS,
      }));
    return toFix(position);
  },

  watchPosition: (onFix, onError) =>
    toUnsubscribe(
      Location.watchPositionAsync(WATCH_OPTIONS, (position) => onFix(toFix(position)), onError),
      onError,
    ),

  watchHeading: (onHeading, onError) =>
    toUnsubscribe(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        onHeading(trueHeading >= 0 ? trueHeading : magHeading),
      ),
      onError,
    ),
};
