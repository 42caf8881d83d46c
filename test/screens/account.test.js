import { randomUUID } from 'node:crypto';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import account from '../../src/i18n/en/account.json';
import { createTestServices } from '../support/createTestServices.js';
import {
  createTestEmail,
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  signUpTestUser,
  TEST_PASSWORD,
} from '../support/renderApp.js';
import { readStored } from '../support/readStored.js';
import { createTripFixture } from '../support/tripFixtures.js';
import { renderTripDetail, renderTripsTab } from '../support/tripScreens.js';

async function openProfile(services) {
  await renderApp(services);
  await openTab('Profile');
}

async function createSignedOutAccount(services) {
  const { email } = await signUpTestUser(services);
  await signOut(services.firebase.auth);
  return email;
}

async function submitSignIn(email, password) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function chooseFrench() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Français' }));
}

test('creates the user document for a new account', async () => {
  const services = createTestServices();
  await openProfile(services);
  await pressButton('Create an account');
  await fillField('Name', 'Test account');
  await fillField('Email', createTestEmail());
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create my account');
  await screen.findByRole('button', { name: 'Sign out' });

  const path = `users/${services.firebase.auth.currentUser.uid}`;
  const expectedUser = { displayName: 'Test account', language: 'en', role: 'user' };
  await waitFor(async () => expect(await readStored(path)).toMatchObject(expectedUser));
});

test('signs in with an address typed in capitals and followed by a space', async () => {
  const services = createTestServices();
  const email = await createSignedOutAccount(services);
  await openProfile(services);
  await submitSignIn(`${email.toUpperCase()} `, TEST_PASSWORD);
  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('explains a wrong password', async () => {
  const services = createTestServices();
  const email = await createSignedOutAccount(services);
  await openProfile(services);
  await submitSignIn(email, 'wrong-password');
  expect(await screen.findByText('The email or the password is incorrect.')).toBeOnTheScreen();
});

test('says that signing in needs a connection', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await openProfile(services);
  await submitSignIn(createTestEmail(), TEST_PASSWORD);
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('confirms a password reset without revealing an unknown address', async () => {
  await openProfile(createTestServices());
  await pressButton('Sign in');
  await fillField('Email', createTestEmail());
  await pressButton('Forgot password?');
  await pressButton('Send the link');
  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});

test('stays signed out after signing out and restarting', async () => {
  const services = createTestServices();
  await signUpTestUser(services);
  await openProfile(services);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await restartApp(services);
  await openTab('Profile');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("starts in the device's language", async () => {
  await renderApp(createTestServices({ locale: { language: 'fr' } }));
  expect(screen.getByLabelText('Profil')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const services = createTestServices();
  await openProfile(services);
  await chooseFrench();
  await restartApp(services);
  expect(screen.getByLabelText('Profil')).toBeOnTheScreen();
});

test('signing in again at once restores the trips that signing out erased', async () => {
  const trip = createTripFixture([], { id: randomUUID() });
  const services = await renderTripsTab({ trips: [trip] });
  const { email } = services.firebase.auth.currentUser;
  await screen.findByText(trip.name);
  await openTab('Profile');
  await pressButton('Sign out');

  await submitSignIn(email, TEST_PASSWORD);

  await screen.findByText(email);
  await openTab('Trips');
  expect(await screen.findByText(trip.name)).toBeOnTheScreen();
});

describe('signing out with an unsent change', () => {
  /** Removes a stop while offline, then presses Sign out. */
  async function requestSignOut(services) {
    const { trip } = await renderTripDetail([['Abbey', 'Bridge']], {}, services);
    await setOnline(services, false);
    await userEvent.press(screen.getByLabelText('Remove Abbey'));
    await pressButton('Back');
    await openTab('Profile');
    await pressButton('Sign out');
    return { trip, abbeyPath: `tripStops/${trip.id}_Abbey` };
  }

  async function switchAccount(services, email) {
    await pressButton(account.unsent.confirm);
    await setOnline(services, true);
    await submitSignIn(email, TEST_PASSWORD);
    await screen.findByText(email);
  }

  test('warns first', async () => {
    const services = createTestServices();

    await requestSignOut(services);

    expect(screen.getByText(account.unsent.title)).toBeOnTheScreen();
    expect(services.firebase.auth.currentUser).not.toBeNull();
  });

  test('leaves the next account nothing to see or to send', async () => {
    const services = createTestServices();
    const nextEmail = await createSignedOutAccount(services);
    const { trip } = await requestSignOut(services);
    const queuePrefix = `embellie/${services.firebase.auth.currentUser.uid}/writeQueue/`;

    await switchAccount(services, nextEmail);

    await openTab('Trips');
    await screen.findByText('Plan your first trip.');
    expect(screen.queryByText(trip.name)).toBeNull();
    // Sending the entry would have removed it, whether the server accepted or refused it.
    expect(await services.storage.getAllKeys()).toContainEqual(
      expect.stringContaining(queuePrefix),
    );
  });

  test('sends it when the same account signs in again', async () => {
    const services = createTestServices();
    const { abbeyPath } = await requestSignOut(services);

    await switchAccount(services, services.firebase.auth.currentUser.email);

    await waitFor(async () => expect(await readStored(abbeyPath)).toBeUndefined());
  });
});
