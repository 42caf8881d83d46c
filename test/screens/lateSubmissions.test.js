// Submit Place after an attempt that failed on the phone but reached the server.
import { buildSubmission } from '@embellie/domain/community/submissions';
import { screen, waitFor } from '@testing-library/react-native';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { setAiOutcome } from '../support/aiCheck.js';
import { createTestImage } from '../support/community.js';
import {
  listOwnDocuments,
  openProfileRow,
  pressControl,
  renderAsContributor,
  submitCheckedPlace,
  waitForSubmission,
} from '../support/communityScreens.js';
import { fillField, pressButton, setOnline } from '../support/renderApp.js';

const CONNECTION_ERROR = 'This needs a connection. Check yours and try again.';

let placeCount = 0;

/** Returns the values of a waterfall that is too far from the previous one to duplicate it. */
function describeNewPlace() {
  placeCount += 1;
  return { name: `Salto ${placeCount}`, category: 'waterfall', lat: 38 + placeCount / 10, lon: -4 };
}

/** Submits `place` with one photo. The phone goes offline between the upload and the write. */
async function submitWithFailure(place) {
  const location = createSimulatedLocation({ position: { lat: place.lat, lon: place.lon } });
  const { services, user } = await renderAsContributor({ location });
  services.picker.image = await createTestImage();
  jest.spyOn(services.picker, 'readPhotoBase64').mockImplementationOnce(async () => {
    services.connectivity.setOnline(false);
    return services.picker.image.toString('base64');
  });
  await openProfileRow('Submit a place');
  await fillField('Name', place.name);
  await pressButton('Waterfall');
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressControl('checkbox', 'I agree to this check');
  await pressButton('Submit');
  await screen.findByText(CONNECTION_ERROR);
  const [{ id: photoId, placeId }] = await listOwnDocuments('photos', user);
  return { services, user, placeId, photoId };
}

/** Stores the failed attempt as its late write would, without the 15 s that a timeout takes. */
async function setUpCheckedAttempt(aiVerdict) {
  const values = describeNewPlace();
  await setAiOutcome(values.name, aiVerdict);
  const attempt = await submitWithFailure(values);
  const { services, user, placeId, photoId } = attempt;
  const content = { values, photoIds: [photoId], language: 'en', createdAt: new Date() };
  const { path, data } = buildSubmission({ uid: user.uid, placeId, ...content });
  await getDatabase().doc(path).set(data);
  await waitForSubmission(placeId, { aiVerdict });
  await setOnline(services, true);
  return attempt;
}

async function expectPublishedPlace(user, name) {
  await waitFor(async () =>
    expect(await listOwnDocuments('submissions', user)).toContainEqual(
      expect.objectContaining({ name, status: 'published' }),
    ),
  );
}

test('sends a changed draft as an edit when the earlier one is pending', async () => {
  const { placeId } = await setUpCheckedAttempt('unsure');
  await fillField('Name', 'Salto del Corzo');

  await pressButton('Retry');

  await screen.findByText('My contributions');
  await waitForSubmission(placeId, { name: 'Salto del Corzo', revision: 2 });
});

test('counts an unchanged draft as sent when it is already published', async () => {
  await setUpCheckedAttempt('accept');

  await pressButton('Retry');

  expect(await screen.findByText('My contributions')).toBeOnTheScreen();
});

test('sends a changed draft as a new submission when the earlier one was rejected', async () => {
  const { user } = await setUpCheckedAttempt('reject');
  await fillField('Name', 'Salto del Tejo');

  await pressButton('Retry');

  await expectPublishedPlace(user, 'Salto del Tejo');
});

describe('a changed draft whose earlier version is published', () => {
  test('adds its new photo to the published place', async () => {
    const { user, placeId } = await setUpCheckedAttempt('accept');
    await pressButton('Library');
    await screen.findByRole('button', { name: 'Remove photo 2' });
    await pressButton('Retry');

    await pressButton(/^Keep the published version/);

    await screen.findByText('My contributions');
    const photos = await listOwnDocuments('photos', user);
    expect(photos.filter(({ source }) => source === 'community')).toMatchObject([{ placeId }]);
  });

  test('is discarded when the user keeps the published version', async () => {
    await setUpCheckedAttempt('accept');
    await fillField('Name', 'Chorrera Vieja');
    await pressButton('Retry');

    await pressButton(/^Keep the published version/);

    await screen.findByText('My contributions');
    await pressButton('Back');
    await openProfileRow('Submit a place');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  test('can be submitted as another place', async () => {
    const { user } = await setUpCheckedAttempt('accept');
    await fillField('Name', 'Chorrera Grande');
    await pressButton('Retry');

    await pressButton(/^Submit as another place/);

    await expectPublishedPlace(user, 'Chorrera Grande');
  });

  test('stays in the form when the user chooses neither', async () => {
    await setUpCheckedAttempt('accept');
    await fillField('Name', 'Chorrera Chica');
    await pressButton('Retry');
    await screen.findByText('Your place is already published');

    await pressButton('Back to my draft');

    await screen.findByRole('button', { name: 'Submit', disabled: false });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chorrera Chica');
  });
});

test('sends an edit after an earlier edit has raised the revision', async () => {
  const { placeId, user } = await submitCheckedPlace(describeNewPlace(), 'unsure');
  await renderAsContributor({ user });
  await openProfileRow('My contributions');
  await pressButton('Edit or delete');
  await pressButton('Edit');
  await fillField('Name', 'Salto del Roble');
  await getDatabase().doc(`submissions/${placeId}`).update({ description: 'Late.', revision: 2 });

  await pressButton('Submit');

  await waitForSubmission(placeId, { name: 'Salto del Roble', revision: 3 });
});
