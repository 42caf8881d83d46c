import { MAX_PHOTO_SIDE_PX } from '@embellie/domain/community/photos';

// Session storage keeps a draft's photos across a reload.
const KEY_PREFIX = 'picked-photo:';
const JPEG_QUALITY = 0.7;

function chooseFiles(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function storePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const size = { width: bitmap.width * scale, height: bitmap.height * scale };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, size.width, size.height);
  const photoId = crypto.randomUUID();
  sessionStorage.setItem(KEY_PREFIX + photoId, canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return photoId;
}

async function choosePhotos(maxCount) {
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  return Promise.all(files.slice(0, maxCount).map(storePhoto));
}

const getPhotoUri = (photoId) => sessionStorage.getItem(KEY_PREFIX + photoId);

export const picker = {
  choosePhotos,
  requestCameraPermission: async () => true,
  takePhoto: () => choosePhotos(1),
  getPhotoUri,
  readPhotoBase64: async (photoId) => getPhotoUri(photoId)?.split(',')[1] ?? null,

  deletePhotosExcept(keptIds) {
    for (const key of Object.keys(sessionStorage)) {
      const isKept = keptIds.includes(key.slice(KEY_PREFIX.length));
      if (key.startsWith(KEY_PREFIX) && !isKept) sessionStorage.removeItem(key);
    }
  },

  async chooseFile() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return { size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
