import { useState } from 'react';
import { useUploadPhotoMutation } from '../services/contributionsApi.js';

/**
 * Uploads picked photos one at a time. `uploadPhotos` resolves to whether all were stored, and a
 * second call resumes at the one that failed.
 */
export function usePhotoUpload() {
  const [uploadPhoto, { error, isLoading, originalArgs, reset }] = useUploadPhotoMutation();
  const [uploadedIds, setUploadedIds] = useState([]);

  /** `target` is `{ placeId, challengeId? }`. */
  async function uploadPhotos(photos, target) {
    for (const { id, isLocal } of photos) {
      if (!isLocal || uploadedIds.includes(id)) continue;
      if ((await uploadPhoto({ ...target, photoId: id })).error) return false;
      setUploadedIds((ids) => [...ids, id]);
    }
    return true;
  }

  /** Returns 'uploaded', 'uploading', 'failed' or 'waiting'. */
  function getPhotoStatus({ id, isLocal }) {
    if (!isLocal || uploadedIds.includes(id)) return 'uploaded';
    if (originalArgs?.photoId !== id) return 'waiting';
    return error ? 'failed' : 'uploading';
  }

  return { uploadPhotos, getPhotoStatus, isUploading: isLoading, error, clearError: reset };
}
