import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Platform } from 'react-native';
import { getDatabase } from '../../functions/shared/firestore.js';
import { setAiOutcome } from './aiCheck.js';
import { createContributor, submitPlace } from './community.js';
import { createTestServices } from './createTestServices.js';
import { readStored } from './readStored.js';
import { openTab, pressButton, renderApp } from './renderApp.js';

// Both platforms run on one backend, so each has its own longitudes and names.
export const PLATFORM_LON_OFFSET = Platform.OS === 'ios' ? 0 : -1.5;
export const addPlatformSuffix = (name) => `${name} ${Platform.OS}`;

/** Starts the app signed in as `user`, by default a new contributor, on a loaded Profile. */
export async function renderAsContributor({ user, ...overrides } = {}) {
  const services = createTestServices(overrides);
  const account = user ?? (await createContributor());
  await signInWithEmailAndPassword(services.firebase.auth, account.email, account.password);
  await renderApp(services);
  await openTab('Profile');
  await screen.findByText(account.email);
  await screen.findAllByText('0');
  return { services, user: account };
}

export async function openProfileRow(name) {
  await openTab('Profile');
  await pressButton(new RegExp(`^${name}`));
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Presses the button `name` of the card whose heading is `title`. */
export async function pressCardButton(title, name) {
  let card = await screen.findByText(title);
  while (!within(card).queryByRole('button', { name })) card = card.parent;
  await userEvent.press(within(card).getByRole('button', { name }));
}

/** Also cuts Firestore's listeners off, as a lost connection does. */
export function setConnected(services, isConnected) {
  return act(async () => {
    await (isConnected ? enableNetwork : disableNetwork)(services.firebase.db);
    services.connectivity.setOnline(isConnected);
  });
}

/** Returns the stored documents of `collectionName` that belong to `user`. */
export async function listOwnDocuments(collectionName, { uid }) {
  const { docs } = await getDatabase().collection(collectionName).where('userId', '==', uid).get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

export function waitForSubmission(placeId, expectedFields) {
  return waitFor(async () =>
    expect(await readStored(`submissions/${placeId}`)).toMatchObject(expectedFields),
  );
}

/** Submits a place as a new `user`, and waits for the AI check to answer `aiVerdict`. */
export async function submitCheckedPlace(values, aiVerdict) {
  await setAiOutcome(values.name, aiVerdict);
  const user = await createContributor();
  const placeId = await submitPlace(user, values);
  await waitForSubmission(placeId, { aiVerdict });
  return { placeId, user };
}

/** Submits a place that the AI check sends to the top of the moderation queue. Returns its id. */
export async function submitUnsurePlace(values) {
  const { placeId } = await submitCheckedPlace(values, 'unsure');
  const entry = getDatabase().doc(`moderationQueue/submission_${placeId}`);
  // The queue is shared with the other tests, and lists its oldest entry first.
  await entry.update({ createdAt: new Date(-Date.now()) });
  return placeId;
}
