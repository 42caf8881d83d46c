import { millisecondsInHour } from 'date-fns/constants';
import { object, string } from 'yup';

export const DANGER_TYPES = ['fallen_tree', 'landslide', 'flooding', 'closed', 'other'];
export const MAX_DANGER_NOTE_LENGTH = 500;
export const DANGER_LIFETIME_MS = 72 * millisecondsInHour;
const CONFIRMATION_EXTENSION_MS = 24 * millisecondsInHour;

/** Each message is a code that the app translates. */
export const dangerReportSchema = object({
  type: string().required('typeRequired').oneOf(DANGER_TYPES, 'typeRequired'),
  note: string().trim().max(MAX_DANGER_NOTE_LENGTH, 'noteTooLong').default(''),
});

/** `createdAt` and the result are in epoch milliseconds. */
export function computeDangerExpiry({ createdAt, confirmCount }) {
  return createdAt + DANGER_LIFETIME_MS + confirmCount * CONFIRMATION_EXTENSION_MS;
}

export function isDangerActive({ status, expiresAt }, now) {
  return status === 'open' && now < expiresAt;
}

/** Whether a new report of a danger seen at `seenAt` would already have expired at `now`. */
export function hasSightingExpired(seenAt, now) {
  return now >= computeDangerExpiry({ createdAt: seenAt, confirmCount: 0 });
}

/** A confirmation vouches for the report as it was written. */
export function isDangerEditable({ status, confirmCount }) {
  return status === 'open' && confirmCount === 0;
}

/** `seenAt` is in epoch milliseconds, which `toTimestamp` converts to the writer's timestamp. */
export function buildDangerReport({ id, uid, placeId, type, note, lat, lon, seenAt, toTimestamp }) {
  return {
    path: `dangerReports/${id}`,
    data: {
      placeId,
      userId: uid,
      ...dangerReportSchema.validateSync({ type, note }),
      lat,
      lon,
      createdAt: toTimestamp(seenAt),
      expiresAt: toTimestamp(computeDangerExpiry({ createdAt: seenAt, confirmCount: 0 })),
      confirmCount: 0,
      status: 'open',
    },
  };
}

export function buildDangerConfirmation({ uid, reportId, createdAt }) {
  return {
    path: `dangerConfirmations/${uid}_${reportId}`,
    data: { userId: uid, reportId, createdAt },
  };
}
