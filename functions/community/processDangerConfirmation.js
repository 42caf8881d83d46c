import { refreshDangerReport } from './dangerExpiry.js';

export function handleEvent(database, { before, after }) {
  const { reportId } = after.data() ?? before.data();
  return refreshDangerReport({ database, now: Date.now }, reportId);
}
