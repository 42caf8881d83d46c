import { computeDangerExpiry, isDangerActive } from '@embellie/domain/community/dangers';
import { getCreationTime } from '../shared/documents.js';

const MAX_REPORTS_PER_RUN = 500;

/**
 * Recomputes an open report's expiry from its confirmations, and clears it if that has passed.
 * Deletes the confirmations of a deleted report.
 */
export function refreshDangerReport({ database, now }, reportId) {
  const query = database.collection('dangerConfirmations').where('reportId', '==', reportId);
  return database.runTransaction(async (transaction) => {
    const report = await transaction.get(database.collection('dangerReports').doc(reportId));
    const { docs: confirmations } = await transaction.get(query);
    // The phone's clock can be ahead of the server's.
    const createdAt =
      report.exists && Math.min(getCreationTime(report), report.createTime.toMillis());
    // A client chooses the id, so it can reuse that of a report which it has deleted.
    const staleConfirmations = confirmations.filter(
      (confirmation) => !report.exists || getCreationTime(confirmation) < createdAt,
    );
    staleConfirmations.forEach(({ ref }) => transaction.delete(ref));
    if (report.get('status') !== 'open') return;

    const confirmCount = confirmations.length - staleConfirmations.length;
    const expiresAt = computeDangerExpiry({ createdAt, confirmCount });
    transaction.update(report.ref, {
      createdAt: new Date(createdAt),
      expiresAt: new Date(expiresAt),
      confirmCount,
      status: isDangerActive({ status: 'open', expiresAt }, now()) ? 'open' : 'cleared',
    });
  });
}

/** Recounts before clearing, because the trigger of a last confirmation may not have run yet. */
export async function clearExpiredReports(context) {
  const { docs } = await context.database
    .collection('dangerReports')
    .where('status', '==', 'open')
    .where('expiresAt', '<=', new Date(context.now()))
    .limit(MAX_REPORTS_PER_RUN)
    .get();
  for (const { id } of docs) await refreshDangerReport(context, id);
}
