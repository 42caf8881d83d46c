import { useState } from 'react';
import { useUploadPhotoMutation } from '../services/contributionsApi.js';
import { getUploadId } from '../submissionValues.js';

/**
 * Uploads picked photos one at a time. `uploadPhotos` resolves to whether all were stored, and a
 * second call resumes at the one that failed.
 */
export function usePhotoUpload() {
  const [uploadPhoto, { error, isLoading, originalArgs, reset }] = useUploadPhotoMutation();
  const [uploadedIds, setUploadedIds] = useState([]);
  const isUploaded = (photo) => !photo.isLocal || uploadedIds.includes(getUploadId(photo));

  /** `target` is `{ placeId, challengeId? }`. */
  async function uploadPhotos(photos, target) {
    for (const photo of photos) {
      if (isUploaded(photo)) continue;
      const photoId = getUploadId(photo);
      if ((await uploadPhoto({ ...target, photoId, fileId: photo.id })).error) return false;
      setUploadedIds((ids) => [...ids, photoId]);
    }
    return true;
  }

  /** Returns 'uploaded', 'uploading', 'failed' or 'waiting'. */
  function getPhotoStatus(photo) {
    if (isUploaded(photo)) return 'uploaded';
    if (originalArgs?.fileId !== photo.id) return 'waiting';
    return error ? 'failed' : 'uploading';
  }

  return { uploadPhotos, getPhotoStatus, isUploading: isLoading, error, clearError: reset };
}
