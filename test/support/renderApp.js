import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createUserWithEmailAndPassword, updateProfile } from 'firebase/auth';
import { App } from '../../src/App.js';

export const TEST_PASSWORD = 'test-password';

export const createTestEmail = () => `${randomUUID()}@example.com`;

/** Signs a new account in on `services`; call it before `renderApp`. Returns the Firebase user. */
export async function signUpTestUser(services, displayName = 'Test account') {
  const { auth } = services.firebase;
  const { user } = await createUserWithEmailAndPassword(auth, createTestEmail(), TEST_PASSWORD);
  await updateProfile(user, { displayName });
  return user;
}

/** Starts the app and waits for its tab bar. */
export async function renderApp(services) {
  render(<App services={services} />);
  await screen.findByLabelText(/^Profile?$/);
}

/** Starts the app again on the same storage and the same signed-in user. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/**
 * Presses an element that also handles a long press. `userEvent.press` holds it for real time,
 * which a busy machine can stretch into a long press.
 */
export async function pressInstantly(label) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

export const openTab = pressInstantly;

export async function pressButton(name, state) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false, ...state }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const setOnline = (services, isOnline) =>
  act(async () => services.connectivity.setOnline(isOnline));

export const openLink = (services, url) => act(async () => services.linking.receiveUrl(url));

/** Opens Place Detail through its deep link, and waits for the place to load. */
export async function openPlace(services, placeId) {
  await openLink(services, `embellie://place/${placeId}`);
  await screen.findByLabelText('Add photo');
}
