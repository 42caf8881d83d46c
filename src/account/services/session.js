import { onAuthStateChanged, reload, signOut } from 'firebase/auth';
import { accountChanged, accountRefreshed, selectUid } from '../../store/sessionSlice.js';
import { loadRecords, removeRecords } from '../../store/storageFormat.js';
import { selectUnsentEntryCount } from '../../store/writeQueueSlice.js';

function toAccount({ uid, email, displayName, emailVerified }) {
  return { uid, email, displayName: displayName ?? '', isEmailVerified: emailVerified };
}

/** Makes the Firebase `user` the app's account and loads its records from the device. */
export const openSession = (user) => async (dispatch, getState, extra) => {
  const account = toAccount(user);
  if (selectUid(getState()) === user.uid) {
    dispatch(accountRefreshed(account));
    return;
  }
  const records = await loadRecords(extra.services.storage, user.uid);
  dispatch(accountChanged({ account, records }));
};

/**
 * Signs out and erases the account's records from the device. Records with unsent changes stay
 * under the uid until that account signs in again, unless `shouldDiscardUnsent` is set.
 */
export const closeSession =
  ({ shouldDiscardUnsent = false } = {}) =>
  async (dispatch, getState, { services, recordWriter }) => {
    const uid = selectUid(getState());
    if (!uid) return;
    const shouldKeepRecords = !shouldDiscardUnsent && selectUnsentEntryCount(getState()) > 0;

    dispatch(accountChanged({ account: null, records: {} }));
    await signOut(services.firebase.auth);
    await recordWriter.flush();
    if (!shouldKeepRecords) await removeRecords(services.storage, uid);
  };

/** Reloads the user and the ID token, which picks up a verified email address or a new role. */
export const refreshSession = () => async (dispatch, getState, extra) => {
  const user = extra.services.firebase.auth.currentUser;
  await reload(user);
  await user.getIdToken(true);
  dispatch(accountRefreshed(toAccount(user)));
};

/**
 * Aligns the stored account with Firebase Auth at start, and closes the session when Firebase
 * ends it. Later sign-ins open their own session, so one that succeeds after its timeout does not.
 */
export function watchSession(store, services) {
  let isFirstEvent = true;
  return onAuthStateChanged(services.firebase.auth, (user) => {
    if (!user) store.dispatch(closeSession()).catch(services.errorReporter.report);
    else if (isFirstEvent) store.dispatch(openSession(user)).catch(services.errorReporter.report);
    isFirstEvent = false;
  });
}
