import { MAX_PHOTO_SIDE_PX } from '@embellie/domain/community/photos';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

// A draft outlives the cache directory. Only ids are persisted, since the container path changes.
const getPhotoDirectory = () => new Directory(Paths.document, 'picked-photos');
const getPhotoFile = (photoId) => new File(getPhotoDirectory(), `${photoId}.jpg`);

/** Re-encodes an asset of any format as a JPEG without metadata, and returns its new id. */
async function storeAsset({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size accounts for the EXIF orientation, and the picker's can be zero.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();

  const photoId = randomUUID();
  getPhotoDirectory().create({ idempotent: true });
  await new File(result.uri).move(getPhotoFile(photoId));
  return photoId;
}

/** Converts one asset at a time, which bounds the memory of the decoded images. */
async function storeAssets({ assets }) {
  const photoIds = [];
  for (const asset of assets ?? []) photoIds.push(await storeAsset(asset));
  return photoIds;
}

export const picker = {
  /** Resolves to the ids of at most `maxCount` stored photos; a cancellation gives none. */
  async choosePhotos(maxCount) {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return storeAssets(await launchImageLibraryAsync({ mediaTypes: ['images'], ...options }));
  },

  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  takePhoto: async () => storeAssets(await launchCameraAsync({ mediaTypes: ['images'] })),

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  /** Resolves to null when the file no longer exists. */
  async readPhotoBase64(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.base64() : null;
  },

  deletePhotosExcept(keptIds) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    const keptNames = new Set(keptIds.map((photoId) => getPhotoFile(photoId).name));
    for (const file of directory.list()) {
      if (!keptNames.has(file.name)) file.delete();
    }
  },

  /** Resolves to `{ size, readBytes }`, or null. Phones report no reliable type for a GPX file. */
  async chooseFile() {
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, readBytes: () => file.bytes() };
  },
};
