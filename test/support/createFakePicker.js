import { randomUUID } from 'node:crypto';

/** A `picker` service. A test sets what the user picks in `image` and `file`, which are Buffers. */
export function createFakePicker() {
  const images = new Map();

  async function storeImage() {
    const photoId = randomUUID();
    images.set(photoId, picker.image);
    return [photoId];
  }

  const picker = {
    image: null,
    file: null,
    isCameraAllowed: true,
    choosePhotos: storeImage,
    takePhoto: storeImage,
    requestCameraPermission: async () => picker.isCameraAllowed,
    getPhotoUri: (photoId) => `file:///${photoId}.jpg`,
    readPhotoBase64: async (photoId) => images.get(photoId)?.toString('base64') ?? null,
    deletePhotosExcept(keptIds) {
      for (const photoId of images.keys()) {
        if (!keptIds.includes(photoId)) images.delete(photoId);
      }
    },
    chooseFile: async () => ({
      size: picker.file.length,
      readBytes: async () => new Uint8Array(picker.file),
    }),
  };
  return picker;
}
