import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { getDataPath, getPhotoFileName } from '../filePaths.js';
import { useResolveFileUriQuery } from '../services/offlineApi.js';
import { selectSavedAreas } from '../store/areasSlice.js';

function selectPhotoPath(state, photoId) {
  const area = selectSavedAreas(state).find(({ trip }) => trip?.photoIds.includes(photoId));
  return area && getDataPath(area.saved.downloadId, getPhotoFileName(photoId));
}

/** Returns the URI of a cover photo that was saved with a trip, or null. */
export function useSavedPhotoUri(photoId) {
  const path = useSelector((state) => selectPhotoPath(state, photoId));
  return useResolveFileUriQuery(path ? { path } : skipToken).currentData ?? null;
}
