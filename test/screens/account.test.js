import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { readDocument } from '../../src/services/readFirestore.js';
import { createTestServices } from '../support/createTestServices.js';
import {
  createTestEmail,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  signUpTestUser,
  TEST_PASSWORD,
} from '../support/renderApp.js';

const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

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
  const user = await waitFor(() => readDocument(services, path));
  expect(user).toMatchObject({ displayName: 'Test account', language: 'en', role: 'user' });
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
