import { screen } from '@testing-library/react-native';
import { getDatabase } from '../../functions/shared/firestore.js';
import { seedReview } from '../support/community.js';
import {
  PLATFORM_LON_OFFSET,
  pressControl,
  renderAsContributor,
} from '../support/communityScreens.js';
import { readStored } from '../support/readStored.js';
import { fillField, pressButton } from '../support/renderApp.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

async function openDeletion() {
  const session = await renderAsContributor();
  await pressButton('Delete account');
  return session;
}

test('refuses a wrong password', async () => {
  const { user } = await openDeletion();

  await fillField('Password', 'not-the-password');
  await pressButton('Delete my account');

  await screen.findByText('The email or the password is incorrect.');
  expect(await readStored(`users/${user.uid}`)).toBeDefined();
});

test('deletes the account, and its reviews when asked to', async () => {
  const { user } = await openDeletion();
  const place = {
    name: 'Torre Sola',
    category: 'castle',
    lat: 37.5,
    lon: -5 + PLATFORM_LON_OFFSET,
  };
  const [{ id: placeId }] = (await seedCatalogue({ places: [place] })).places;
  await seedReview({ placeId, author: user, status: 'published', text: 'To erase.' });

  await pressControl('checkbox', 'Also delete my reviews and photos');
  await fillField('Password', user.password);
  await pressButton('Delete my account');

  await screen.findByText('Your account has been deleted.');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  const { docs } = await getDatabase().collection('reviews').where('placeId', '==', placeId).get();
  expect(docs).toEqual([]);
});

test('finishes a deletion whose response was lost, without the password', async () => {
  const { user } = await openDeletion();
  const sendRequest = global.fetch;
  const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!String(url).endsWith('/deleteAccount')) return response;
    fetchSpy.mockRestore();
    throw new TypeError('Network request failed');
  });
  await fillField('Password', user.password);
  await pressButton('Delete my account');

  await pressButton('Finish the deletion');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});
