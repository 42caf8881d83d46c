import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useIsOnline } from '../../store/useIsOnline.js';
import { selectDownloadingArea } from '../store/areasSlice.js';

function getStatusName({ id, saved, download }, downloadingAreaId, isOnline) {
  if (download.status === 'paused') return 'paused';
  if (download.status === 'failed' || !isOnline) return 'incomplete';
  if (id !== downloadingAreaId) return 'queued';
  return saved ? 'updating' : 'downloading';
}

function getProblemName({ status, failure }, isOnline) {
  return status === 'active' && !isOnline ? 'offline' : failure;
}

/** Returns `{ text, progress, problem }` for an area that has an unfinished download. */
export function useDownloadStatus(area) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isOnline = useIsOnline();
  const downloadingAreaId = useSelector((state) => selectDownloadingArea(state)?.id);
  const { savedBytes } = area.download;
  const totalBytes = Math.max(savedBytes, area.download.totalBytes);
  const status = t(`offline.statuses.${getStatusName(area, downloadingAreaId, isOnline)}`);
  const problemName = getProblemName(area.download, isOnline);
  const sizes = { saved: formatBytes(savedBytes), total: formatBytes(totalBytes) };

  return {
    text: totalBytes > 0 ? t('offline.progress', { status, ...sizes }) : status,
    progress: totalBytes > 0 ? savedBytes / totalBytes : 0,
    problem: problemName && t(`offline.problems.${problemName}`),
  };
}
