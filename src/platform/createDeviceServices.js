import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { connectivity } from './connectivity.js';
import { haptics } from './haptics.js';
import { keepAwake } from './keepAwake.js';
import { createFileService } from './files.js';
import { linking } from './linking.js';
import { locale } from './locale.js';
import { location } from './location.js';
import { createMapService } from './map.js';
import { notifications } from './notifications.js';
import { picker } from './picker.js';
import { sharing } from './sharing.js';
import { speech } from './speech.js';

/** Returns the services that the phone provides. The entry point adds the backend's. */
export function createDeviceServices() {
  return {
    clock: { now: Date.now },
    connectivity,
    haptics,
    files: createFileService(),
    ids: { createUuid: randomUUID },
    keepAwake,
    linking,
    locale,
    location,
    map: createMapService(),
    notifications,
    picker,
    sharing,
    speech,
    storage: AsyncStorage,
  };
}
