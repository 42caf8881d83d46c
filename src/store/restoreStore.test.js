import { createMemoryStorage } from '../../test/support/createMemoryStorage.js';
import { selectNoticeName } from './noticesSlice.js';
import { restoreStore } from './restoreStore.js';
import { accountChanged } from './sessionSlice.js';
import { languageChosen, selectChosenLanguage } from './settingsSlice.js';
import { flushRecords } from './startSync.js';
import { migrateStorage } from './storageFormat.js';
import { enqueueWrites, selectUnsentWrites } from './writeQueueSlice.js';

const DELETE_WRITE = { type: 'delete', path: 'trips/a' };
const signIn = (uid) => accountChanged({ account: { uid }, records: {} });

function createServices() {
  return { storage: createMemoryStorage(), errorReporter: { report: jest.fn() } };
}

async function restoreAfter(services, actions) {
  const store = await restoreStore(services);
  actions.forEach((action) => store.dispatch(action));
  await store.dispatch(flushRecords());
  return (await restoreStore(services)).getState();
}

test('restores a device setting', async () => {
  const state = await restoreAfter(createServices(), [languageChosen('fr')]);
  expect(selectChosenLanguage(state)).toBe('fr');
});

test("restores the account's unsent writes", async () => {
  const state = await restoreAfter(createServices(), [signIn('a'), enqueueWrites([DELETE_WRITE])]);
  expect(selectUnsentWrites(state)).toEqual([DELETE_WRITE]);
});

test("hides one account's unsent writes from the next", async () => {
  const actions = [signIn('a'), enqueueWrites([DELETE_WRITE]), signIn('b')];
  expect(selectUnsentWrites(await restoreAfter(createServices(), actions))).toEqual([]);
});

test('stores the changes of one tick in one multiSet', async () => {
  const services = createServices();
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  await restoreAfter(services, [signIn('a'), enqueueWrites([DELETE_WRITE]), languageChosen('fr')]);
  expect(multiSet).toHaveBeenCalledTimes(1);
});

describe('when the storage refuses a write', () => {
  async function failFirstWrite() {
    const services = createServices();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    const store = await restoreStore(services);
    store.dispatch(languageChosen('fr'));
    await store.dispatch(flushRecords());
    return { services, store };
  }

  test('raises a notice', async () => {
    const { store } = await failFirstWrite();
    expect(selectNoticeName(store.getState())).toBe('storageFailed');
  });

  test('stores the change with the next flush', async () => {
    const { services } = await failFirstWrite();
    expect(selectChosenLanguage(await restoreAfter(services, []))).toBe('fr');
  });
});

test('runs only the migrations after the stored format version', async () => {
  const storage = createMemoryStorage();
  const appliedVersions = [];
  const migrations = [2, 3].map((version) => async () => appliedVersions.push(version));
  await migrateStorage(storage, migrations.slice(0, 1));
  await migrateStorage(storage, migrations);
  expect(appliedVersions).toEqual([3]);
});
