import { createContributor } from '../../test/support/community.js';
import { drawPhoto } from '../community/drawPhoto.js';
import { findDemoPlace } from './findDemoPlace.js';

/** Opens the app and signs in to `account`, by default a new contributor. */
export async function signInContributor(preview, account, openOptions) {
  await preview.open(openOptions);
  const user = await preview.signIn(account ?? (await createContributor()));
  await preview.waitUntilIdle();
  return user;
}

export async function openDemoPlace(preview, name, openOptions) {
  const place = await findDemoPlace(name);
  await preview.open({ link: `embellie://place/${place.id}`, ...openOptions });
  await preview.findByRole('button', preview.t('photos.add')).waitFor();
  return place;
}

/** Presses the button `name`, and answers its file dialog with the Buffers `contents`. */
export async function chooseFiles({ page, pressButton }, name, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(name)]);
  const mimeType = 'application/octet-stream';
  await chooser.setFiles(contents.map((buffer, index) => ({ name: `${index}`, mimeType, buffer })));
}

export async function choosePhotos(preview, category, photoCount) {
  const images = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => drawPhoto(category, index)),
  );
  await chooseFiles(
    preview,
    preview.t('photos.choose'),
    images.map(({ display }) => display),
  );
  await preview.findByRole('button', preview.t('photos.remove', { number: photoCount })).waitFor();
}
