import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { connectivity } from './connectivity.js';
import { linking } from './linking.js';
import { locale } from './locale.js';
import { location } from './location.js';
import { createMapService } from './map.js';
import { notifications } from './notifications.js';
import { sharing } from './sharing.js';

/** Returns the services that the phone provides. The entry point adds the backend's. */
export function createDeviceServices() {
  return {
    clock: { now: Date.now },
    connectivity,
    ids: { createUuid: randomUUID },
    linking,
    locale,
    location,
    map: createMapService(),
    notifications,
    sharing,
    storage: AsyncStorage,
  };
}
