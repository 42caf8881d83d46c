import { getChallenge } from '@embellie/domain/community/challenges';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createUser, getAdminAuth } from '../../dev/backend/users.js';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { seedUserDocument } from '../../dev/community/writeContent.js';
import {
  castVote,
  createContributor,
  createTestImage,
  seedBlock,
  seedPhoto,
  seedReview,
} from '../support/community.js';
import {
  listOwnDocuments,
  addPlatformSuffix,
  PLATFORM_LON_OFFSET,
  openProfileRow,
  pressControl,
  pressCardButton,
  renderAsContributor,
  setConnected,
} from '../support/communityScreens.js';
import { readStored } from '../support/readStored.js';
import { fillField, openPlace, pressButton, restartApp } from '../support/renderApp.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { renderTripDetail } from '../support/tripScreens.js';

let placeCount = 0;
let author;

beforeAll(async () => {
  author = await createContributor({ displayName: 'Demo 2' });
});

async function seedPlace() {
  placeCount += 1;
  const place = {
    name: addPlatformSuffix(`Castillo ${placeCount}`),
    category: 'castle',
    lat: 38 + placeCount / 10,
    lon: -3 + PLATFORM_LON_OFFSET,
  };
  return (await seedCatalogue({ places: [place] })).places[0];
}

async function openAsContributor(placeId, user) {
  const session = await renderAsContributor({ user });
  await openPlace(session.services, placeId);
  return session;
}

/** Community Review is shared with the other tests, and lists its oldest item first. */
const createOldestDate = () => new Date(-Date.now());

describe('reviews', () => {
  async function writeReviewOffline(placeId) {
    const session = await openAsContributor(placeId);
    await setConnected(session.services, false);
    await pressButton('Write review');
    await pressControl('radio', '4 stars');
    await fillField('Your experience (optional)', ' Fine ramparts. ');
    await pressButton('Send');
    await screen.findByText('Waiting to be sent');
    return session;
  }

  test('sends a review written offline once the connection returns, after a restart', async () => {
    const { services, user } = await writeReviewOffline((await seedPlace()).id);

    await restartApp(services);
    await setConnected(services, true);

    await waitFor(async () =>
      expect(await listOwnDocuments('reviews', user)).toMatchObject([
        { rating: 4, text: 'Fine ramparts.', status: 'pending' },
      ]),
    );
  });

  test('keeps as a draft a queued review that the server refuses', async () => {
    const { id } = await seedPlace();
    const { services, user } = await writeReviewOffline(id);
    await seedReview({ placeId: id, author: user, text: 'From another phone.' });

    await setConnected(services, true);

    await screen.findByText('Your draft');
    expect(screen.getByText('Fine ramparts.')).toBeOnTheScreen();
  });

  test('edits a pending review', async () => {
    const { id } = await seedPlace();
    const user = await createContributor();
    const reviewId = await seedReview({ placeId: id, author: user, text: 'First draft.' });
    await openAsContributor(id, user);
    await pressButton('Edit or delete');
    await pressButton('Edit');

    await fillField('Your experience (optional)', 'Second draft.');
    await pressButton('Send');

    await waitFor(async () =>
      expect(await readStored(`reviews/${reviewId}`)).toMatchObject({
        text: 'Second draft.',
        revision: 2,
      }),
    );
  });

  test('deletes a review from My Contributions after a question', async () => {
    const user = await createContributor();
    await seedReview({ placeId: (await seedPlace()).id, author: user });
    await renderAsContributor({ user });
    await openProfileRow('My contributions');
    await pressControl('radio', 'Reviews');
    await pressButton('Edit or delete');

    await pressButton('Delete');
    await screen.findByText('Delete this contribution?');
    await pressButton('Delete');

    await screen.findByText('No reviews yet');
    await waitFor(async () => expect(await listOwnDocuments('reviews', user)).toEqual([]));
  });
});

describe('reporting and blocking', () => {
  async function openReviewMenu() {
    const { id } = await seedPlace();
    const reviewId = await seedReview({
      placeId: id,
      author,
      text: 'Buy here.',
      status: 'published',
    });
    const session = await openAsContributor(id);
    await pressButton('Report or block');
    return { ...session, reviewId };
  }

  test('sends the report of a review with its reason', async () => {
    const { user, reviewId } = await openReviewMenu();

    await pressButton('Report');
    await pressButton('Spam or advertising');
    await pressButton('Send the report');

    await waitFor(async () =>
      expect(await listOwnDocuments('contentReports', user)).toMatchObject([
        { targetId: reviewId, reason: 'spam' },
      ]),
    );
  });

  test('hides the review of a blocked author until they are unblocked', async () => {
    await openReviewMenu();

    await pressButton(/^Block the author/);
    await screen.findByText('No reviews yet.');
    await pressButton('Back');
    await openProfileRow('Blocked users');
    await pressButton('Unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });

  test("hides a blocked author's photo where it is a place's thumbnail", async () => {
    const place = await seedPlace();
    const thumbnailId = await seedPhoto({ placeId: place.id, author, status: 'published' });
    const { services } = await renderTripDetail([[{ ...place, popularity: 50, thumbnailId }]]);
    expect(screen.UNSAFE_queryAllByType(Image)).not.toHaveLength(0);

    await seedBlock(services.firebase.auth.currentUser, author);

    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Image).length).toBe(0));
  });
});

describe('photos', () => {
  test('resumes a failed upload without sending the first photo twice', async () => {
    const { id } = await seedPlace();
    const { services, user } = await openAsContributor(id);
    await pressButton('Add photo');
    services.picker.image = await createTestImage();
    await pressButton('Library');
    services.picker.image = Buffer.from('This is a text file.');
    await pressButton('Library');
    await pressButton('Send');
    await screen.findByText('This photo is not a JPEG or a PNG. Choose another one.');

    await pressButton('Remove photo 2');
    services.picker.image = await createTestImage();
    await pressButton('Camera');
    await pressButton('Retry');

    await screen.findByText(/Your photos will appear/);
    expect(await listOwnDocuments('photos', user)).toHaveLength(2);
  });

  test('offers the settings when the camera is not allowed', async () => {
    const { services } = await openAsContributor((await seedPlace()).id);
    services.picker.isCameraAllowed = false;
    await pressButton('Add photo');

    await pressButton('Camera');
    await pressButton('Settings');

    expect(services.linking.openSettings).toHaveBeenCalled();
  });

  test('credits an imported photo in the viewer', async () => {
    const { id } = await seedPlace();
    const credit = 'Demo archive, CC BY 4.0';
    await seedPhoto({ placeId: id, author, status: 'published', source: 'import', credit });
    await openAsContributor(id);

    await pressButton('See the photos');

    await screen.findByText('1 / 1');
    expect(screen.getByText(`Photo: ${credit}`)).toBeOnTheScreen();
  });
});

describe('votes', () => {
  test('publishes a photo with the third approval from Community Review', async () => {
    const place = await seedPlace();
    const photoId = await seedPhoto({ placeId: place.id, author, createdAt: createOldestDate() });
    await castVote(await createContributor(), 'photo', photoId, 'approve');
    await castVote(await createContributor(), 'photo', photoId, 'approve');
    await renderAsContributor();
    await openProfileRow('Community review');

    await pressCardButton(place.name, 'Approve');

    await waitFor(async () =>
      expect(await readStored(`photos/${photoId}`)).toMatchObject({ status: 'published' }),
    );
    await waitFor(() => expect(screen.queryByText(place.name)).not.toBeOnTheScreen());
  });

  test('casts the vote of an unverified user once their email address is verified', async () => {
    const place = await seedPlace();
    const reviewId = await seedReview({ placeId: place.id, author, createdAt: createOldestDate() });
    const user = await createUser({ emailVerified: false, displayName: 'Demo 3' });
    await seedUserDocument({ ...user, displayName: 'Demo 3' });
    await renderAsContributor({ user });
    await openProfileRow('Community review');
    await pressCardButton(place.name, 'Reject');
    await screen.findByText('Check your inbox');

    await getAdminAuth().updateUser(user.uid, { emailVerified: true });
    await pressButton('I have opened the link');

    await waitFor(async () =>
      expect(await listOwnDocuments('votes', user)).toMatchObject([
        { targetId: reviewId, value: 'reject' },
      ]),
    );
  });
});

describe('challenges', () => {
  const { id: challengeId } = getChallenge(Date.now());

  test('counts a vote for an entry, and withdraws it on a second press', async () => {
    const displayName = addPlatformSuffix('Demo 4');
    const entrant = await createContributor({ displayName });
    const placeId = (await seedPlace()).id;
    await seedPhoto({ placeId, author: entrant, challengeId, status: 'published' });
    await renderAsContributor();
    await openProfileRow('Challenges');
    await pressButton('Most voted');

    const name = `Vote for the photo by ${displayName}, 0 votes`;
    await pressButton(name);
    await pressButton(`Vote for the photo by ${displayName}, 1 vote`, { selected: true });

    expect(await screen.findByRole('button', { name, selected: false })).toBeOnTheScreen();
  });

  test('enters a photo of a chosen place, which awaits community review', async () => {
    const place = await seedPlace();
    const location = createSimulatedLocation({ position: place });
    const { services, user } = await renderAsContributor({ location });
    services.picker.image = await createTestImage();
    await openProfileRow('Challenges');

    await pressButton('Submit photo');
    await pressButton(new RegExp(`^${place.name}`));
    await pressButton('Library');
    await pressButton('Send');

    await screen.findByText(/Your photo will appear/);
    expect(await listOwnDocuments('photos', user)).toMatchObject([
      { placeId: place.id, challengeId, status: 'pending' },
    ]);
  });
});
