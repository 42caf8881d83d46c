import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { restoreSignedInStore } from '../../../test/support/restoreSignedInStore.js';
import { accountChanged } from '../../store/sessionSlice.js';
import { selectUnsentWrites } from '../../store/writeQueueSlice.js';
import { tripRemoved } from '../../trips/store/tripsSlice.js';
import { adoptGuestChecklists, editItem, pullChecklist } from './checklistActions.js';
import { selectStoredItems } from './checklistSlices.js';

const SUN_HAT = { itemId: 'sunHat', source: 'weather' };
const TICKED_ITEMS = { sunHat: { label: 'sunHat', source: 'weather', checked: true } };

const changeAccount = (account) => accountChanged({ account, records: {} });

async function runActions(...actions) {
  const store = await restoreSignedInStore(createMemoryStorage());
  for (const action of actions) await store.dispatch(action);
  return store.getState();
}

test('writes only the changed field', async () => {
  const state = await runActions(
    editItem('trip_a', SUN_HAT, { checked: true }),
    editItem('trip_a', SUN_HAT, { isDeleted: true }),
  );
  expect(selectUnsentWrites(state)[1].data).not.toHaveProperty('checked');
});

test('keeps an unsent tick over the copy on the server', async () => {
  const readItems = async () => [{ ...SUN_HAT, label: 'sunHat', checked: false }];
  const state = await runActions(
    editItem('trip_a', SUN_HAT, { checked: true }),
    pullChecklist('trip_a', readItems),
  );
  expect(selectStoredItems(state, 'trip_a')).toEqual(TICKED_ITEMS);
});

test('moves a tick made while signed out into the account', async () => {
  const state = await runActions(
    changeAccount(null),
    editItem('place_b', SUN_HAT, { checked: true }),
    changeAccount({ uid: 'user-2' }),
    adoptGuestChecklists(),
  );
  expect(selectStoredItems(state, 'place_b')).toEqual(TICKED_ITEMS);
});

test('removes the checklist with its trip', async () => {
  const state = await runActions(editItem('trip_a', SUN_HAT, { checked: true }), tripRemoved('a'));
  expect(selectStoredItems(state, 'trip_a')).toEqual({});
});
