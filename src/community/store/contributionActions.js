import {
  buildDangerReport,
  dangerReportSchema,
  hasSightingExpired,
} from '@embellie/domain/community/dangers';
import {
  buildBlock,
  buildContentReport,
  buildRulesAcceptance,
  getTargetPath,
} from '@embellie/domain/community/moderation';
import { buildReview, buildReviewEdit } from '@embellie/domain/community/reviews';
import { selectAccount, selectUid } from '../../store/sessionSlice.js';
import {
  enqueueWrites,
  QUEUED_SERVER_TIMESTAMP,
  toQueuedTimestamp,
} from '../../store/writeQueueSlice.js';
import { rulesAccepted } from './contributorSlice.js';
import { refusedDraftDiscarded } from './refusedDraftsSlice.js';

// Every action here goes through the write queue, so it works without a connection.
const createdAt = QUEUED_SERVER_TIMESTAMP;

const enqueueWrite = (type, write) => enqueueWrites([{ type, ...write }]);

export const acceptRules = () => (dispatch, getState) => {
  const uid = selectUid(getState());
  dispatch(rulesAccepted());
  dispatch(enqueueWrite('set', buildRulesAcceptance({ uid, createdAt })));
};

// The `draft` of a write is what `refusedDraftsSlice` keeps if the server refuses that write.
function buildReviewDraft(placeId, { rating, text }) {
  return { id: placeId, targetType: 'review', placeId, rating, text };
}

function buildDangerDraft({ id, placeId, type, note, lat, lon, seenAt }) {
  return { id, targetType: 'dangerReport', placeId, type, note, lat, lon, seenAt };
}

export const addReview = (placeId, values) => (dispatch, getState) => {
  const account = selectAccount(getState());
  const write = buildReview({ account, placeId, ...values, createdAt });
  const draft = buildReviewDraft(placeId, values);
  dispatch(enqueueWrite('create', { ...write, identityFields: ['rating', 'text'], draft }));
};

export const editReview = (review, values) =>
  enqueueWrite('update', {
    ...buildReviewEdit(review, values),
    draft: buildReviewDraft(review.placeId, values),
  });

/** `seenAt` is in epoch milliseconds, and defaults to the present. */
export const addDangerReport =
  (placeId, values, seenAt) =>
  (dispatch, getState, { services }) => {
    const draft = buildDangerDraft({
      ...values,
      id: services.ids.createUuid(),
      placeId,
      seenAt: seenAt ?? services.clock.now(),
    });
    const uid = selectUid(getState());
    const write = buildDangerReport({ ...draft, uid, toTimestamp: toQueuedTimestamp });
    dispatch(enqueueWrite('create', { ...write, draft }));
  };

export const editDangerReport = (report, { type, note }) =>
  enqueueWrite('update', {
    path: getTargetPath('dangerReport', report.id),
    data: dangerReportSchema.validateSync({ type, note }),
    draft: buildDangerDraft({ ...report, type, note, seenAt: report.createdAt }),
  });

/**
 * Sends a refused `draft` as a new report, because the report of a refused edit can no longer
 * change. It keeps the time of the sighting, unless that has expired or is in the future.
 */
export const resendDangerReport =
  (draft, values) =>
  (dispatch, _getState, { services }) => {
    const now = services.clock.now();
    const seenAt = hasSightingExpired(draft.seenAt, now) ? now : Math.min(draft.seenAt, now);
    dispatch(addDangerReport(draft.placeId, values, seenAt));
    dispatch(refusedDraftDiscarded(draft.id));
  };

export const deleteContribution = (targetType, targetId) =>
  enqueueWrite('delete', { path: getTargetPath(targetType, targetId) });

export const reportContent = (fields) => (dispatch, getState) => {
  const uid = selectUid(getState());
  dispatch(enqueueWrite('create', buildContentReport({ uid, ...fields, createdAt })));
};

export const blockAuthor = (item) => (dispatch, getState) => {
  const author = { blockedUserId: item.userId, blockedName: item.authorName };
  dispatch(enqueueWrite('set', buildBlock({ uid: selectUid(getState()), ...author, createdAt })));
};

export const unblockUser = (blockedUserId) => (dispatch, getState) => {
  const { path } = buildBlock({ uid: selectUid(getState()), blockedUserId });
  dispatch(enqueueWrite('delete', { path }));
};
