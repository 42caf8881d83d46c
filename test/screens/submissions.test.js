import { writeGpx } from '@embellie/domain/gpx';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/users.js';
import { seedUserDocument } from '../../dev/community/writeContent.js';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { createContributor, createTestImage } from '../support/community.js';
import {
  addPlatformSuffix,
  listOwnDocuments,
  openProfileRow,
  PLATFORM_LON_OFFSET,
  pressCardButton,
  pressControl,
  renderAsContributor,
  setConnected,
  submitCheckedPlace,
  submitUnsurePlace,
} from '../support/communityScreens.js';
import { readStored } from '../support/readStored.js';
import { fillField, openTab, pressButton, restartApp } from '../support/renderApp.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { createNorthwardSegment } from '../support/tracks.js';

// Each test has its own valley, so that Explore lists no other test's place.
const getValley = (index) => ({ lat: 41 + index, lon: -6.4 + PLATFORM_LON_OFFSET });

async function renderAt(position, options) {
  const session = await renderAsContributor({
    location: createSimulatedLocation({ position }),
    ...options,
  });
  session.services.picker.image = await createTestImage();
  return session;
}

async function openFormAt(position) {
  const session = await renderAt(position);
  await openProfileRow('Submit a place');
  return session;
}

async function fillForm(name, category = 'Waterfall') {
  await fillField('Name', name);
  await pressButton(category);
  await pressButton('Library');
  await pressControl('checkbox', 'I agree to this check');
}

test('acceptance 7: a place that the AI check accepts appears on Explore', async () => {
  await renderAt(getValley(0));
  await openTab('Explore');
  await screen.findByText('No places match. Widen the distance or clear filters.');
  await pressButton('Add a missing place');
  await fillForm('Pozo del Alba');

  await pressButton('Submit');
  await screen.findByText('Published');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Pozo del Alba/ })).toBeOnTheScreen();
});

test('acceptance 8: a duplicate is refused before any upload, and shows the existing place', async () => {
  const { lat, lon } = getValley(1);
  await seedCatalogue({
    places: [{ name: 'Salto de la Niebla', category: 'waterfall', lat: lat + 0.0005, lon }],
  });
  const { user } = await openFormAt({ lat, lon });
  await fillForm('salto de la niebla');

  await pressButton('Submit');

  await screen.findByText('This place already exists');
  expect(screen.getByRole('button', { name: /^Salto de la Niebla/ })).toBeOnTheScreen();
  expect(await listOwnDocuments('photos', user)).toEqual([]);
});

test('asks for the community rules before a first contribution', async () => {
  const { user } = await renderAt(getValley(2), { user: await createUser({ displayName: 'New' }) });

  await openProfileRow('Submit a place');
  await pressButton('I accept the rules');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  await waitFor(async () => expect(await readStored(`rulesAcceptances/${user.uid}`)).toBeDefined());
});

test('opens the form when an earlier acceptance is read during the press', async () => {
  const account = await createUser({ displayName: 'New' });
  const { services } = await renderAt(getValley(2), { user: account });
  // The handler of a press that began before the acceptance was read.
  const { onPress } = screen.UNSAFE_getByProps({ title: 'Submit a place' }).props;
  await setConnected(services, false);
  await seedUserDocument({ uid: account.uid, displayName: 'New' });
  await setConnected(services, true);
  const acceptanceKey = `embellie/${account.uid}/contributor/hasAcceptedRules`;
  await waitFor(async () => expect(await services.storage.getItem(acceptanceKey)).toBe('true'));

  await act(async () => onPress());

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('names each missing field, the consent to the AI check included', async () => {
  await openFormAt(getValley(2));

  await pressButton('Submit');

  await screen.findByText('Choose a category.');
  expect(screen.getByText('Enter a name of at least 3 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  expect(screen.getByText('Your agreement is needed to submit a place.')).toBeOnTheScreen();
});

test('keeps a draft that could not be sent offline across a restart, with its photo', async () => {
  const { services, user } = await openFormAt(getValley(2));
  await fillForm('Fuente Escondida');
  await setConnected(services, false);
  await pressButton('Submit');
  await screen.findByText('This needs a connection. Check yours and try again.');

  await setConnected(services, true);
  await restartApp(services);
  await openProfileRow('Submit a place');
  await pressButton('Submit');

  await screen.findByText('My contributions');
  expect(await listOwnDocuments('submissions', user)).toMatchObject([
    { name: 'Fuente Escondida', photoIds: [expect.any(String)] },
  ]);
});

test('publishes a trail with the track and the name of its GPX file', async () => {
  const start = getValley(3);
  const { services, user } = await openFormAt(start);
  const segments = [createNorthwardSegment([800, 900, 1000], { stepM: 1000, start })];
  services.picker.file = Buffer.from(writeGpx({ name: 'Senda del Lobo', segments }));
  await fillForm('', 'Trail');

  await pressButton('Import a GPX file');
  await screen.findByText('200 m of ascent');
  await pressButton('Submit');

  await screen.findByText('Published');
  const [{ id, name }] = await listOwnDocuments('submissions', user);
  expect(name).toBe('Senda del Lobo');
  expect(await readStored(`trails/${id}`)).toMatchObject({ ascentM: 200 });
});

test('explains that a chosen file is not GPX', async () => {
  const { services } = await openFormAt(getValley(3));
  services.picker.file = Buffer.from('name,lat,lon');
  await pressButton('Trail');

  await pressButton('Import a GPX file');

  expect(await screen.findByText(/This is not a GPX file/)).toBeOnTheScreen();
});

test('sends the appeal of a rejected place to the moderators', async () => {
  const place = { name: 'Cueva Dudosa', category: 'cave', ...getValley(4) };
  const { placeId, user } = await submitCheckedPlace(place, 'reject');
  await renderAt(getValley(4), { user });
  await openProfileRow('My contributions');

  await pressButton('Appeal');
  await fillField('Why should it be published?', 'It is signposted.');
  await pressButton('Send');

  await screen.findByText('Appeal sent');
  await waitFor(async () =>
    expect(await readStored(`moderationQueue/submission_${placeId}`)).toMatchObject({
      cause: 'appeal',
    }),
  );
});

test('checks a pending place again after an edit', async () => {
  const place = { name: 'Mirador Incierto', category: 'viewpoint', ...getValley(5) };
  const { user } = await submitCheckedPlace(place, 'unsure');
  await renderAt(getValley(5), { user });
  await openProfileRow('My contributions');
  await screen.findByText('With a moderator');

  await pressButton('Edit or delete');
  await pressButton('Edit');
  await fillField('Name', 'Mirador del Norte');
  await pressButton('Submit');

  await screen.findByText('Published');
  expect(screen.getByText('Mirador del Norte')).toBeOnTheScreen();
});

test('lets a moderator publish a place on which the AI check was unsure', async () => {
  const name = addPlatformSuffix('Lago Quieto');
  const placeId = await submitUnsurePlace({ name, category: 'lake', ...getValley(6) });
  await renderAt(getValley(6), { user: await createContributor({ isModerator: true }) });
  await openProfileRow('Moderation queue');

  await pressCardButton(name, 'Publish');

  await waitFor(() => expect(screen.queryByText(name)).not.toBeOnTheScreen());
  expect(await readStored(`places/${placeId}`)).toMatchObject({ status: 'published' });
});

test('stops offering the form as soon as the account is banned', async () => {
  const user = await createContributor({ isModerator: true });
  await renderAt(getValley(6), { user });
  // This row shows that the listener of the user document has started.
  await screen.findByText('Moderation queue');

  await getDatabase().doc(`users/${user.uid}`).update({ banned: true });
  await screen.findByText('Account suspended');
  await openProfileRow('Submit a place');

  expect(await screen.findByRole('button', { name: 'Contact us' })).toBeOnTheScreen();
});
