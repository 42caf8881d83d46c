import { findExceededStorageLimit } from '@embellie/domain/offline/storageLimits';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useDebouncedValue } from '../../ui/useDebouncedValue.js';
import { estimateAddedBytes, estimateAreaBytes } from '../coverage.js';
import { useGetAreaManifestQuery, useGetFreeBytesQuery } from '../services/offlineApi.js';
import { selectAreas } from '../store/areasSlice.js';
import { selectUsedBytes } from '../store/storageSlice.js';

const ESTIMATE_DELAY_MS = 600;

function useManifest(area) {
  const settledArea = useDebouncedValue(area, ESTIMATE_DELAY_MS);
  const { currentData, error, isFetching, refetch } = useGetAreaManifestQuery(
    settledArea ? { bounds: settledArea.bounds, detailLevel: settledArea.detailLevel } : skipToken,
  );
  if (!area || settledArea !== area) return { refetch };
  return { manifest: currentData, error: isFetching ? undefined : error, refetch };
}

function useSizes(area, manifest, areas) {
  return useMemo(
    () =>
      manifest && {
        totalBytes: estimateAreaBytes(area, manifest),
        addedBytes: estimateAddedBytes(area, manifest, areas),
      },
    [area, manifest, areas],
  );
}

/**
 * Estimates the download of a memoised `area`. Returns its `manifest`, `totalBytes` and
 * `addedBytes` once known, and in `exceededLimit` the storage limit that it would exceed.
 */
export function useAreaEstimate(area) {
  const areas = useSelector(selectAreas);
  const usedBytes = useSelector(selectUsedBytes);
  const { data: freeBytes = Infinity } = useGetFreeBytesQuery(usedBytes);
  const { manifest, error, refetch } = useManifest(area);
  const sizes = useSizes(area, manifest, areas);
  const exceededLimit = sizes && findExceededStorageLimit({ ...sizes, usedBytes, freeBytes });
  const isListed = areas.some(
    ({ bounds, detailLevel }) =>
      detailLevel === area?.detailLevel && String(bounds) === String(area.bounds),
  );

  return { manifest, ...sizes, exceededLimit, isListed, error, refetch };
}
