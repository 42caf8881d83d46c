import { buildDangerReport, dangerReportSchema } from '@embellie/domain/community/dangers';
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

// Every action here goes through the write queue, so it works without a connection.
const createdAt = QUEUED_SERVER_TIMESTAMP;

const enqueueWrite = (type, write) => enqueueWrites([{ type, ...write }]);

export const acceptRules = () => (dispatch, getState) => {
  const uid = selectUid(getState());
  dispatch(rulesAccepted());
  dispatch(enqueueWrite('set', buildRulesAcceptance({ uid, createdAt })));
};

export const addReview = (placeId, values) => (dispatch, getState) => {
  const account = selectAccount(getState());
  const write = buildReview({ account, placeId, ...values, createdAt });
  const reviewDraft = { placeId, ...values };
  dispatch(enqueueWrite('create', { ...write, identityFields: ['rating', 'text'], reviewDraft }));
};

export const editReview = (review, values) =>
  enqueueWrite('update', {
    ...buildReviewEdit(review, values),
    reviewDraft: { placeId: review.placeId, ...values },
  });

export const addDangerReport =
  (placeId, values) =>
  (dispatch, getState, { services }) => {
    const report = buildDangerReport({
      ...values,
      id: services.ids.createUuid(),
      uid: selectUid(getState()),
      placeId,
      seenAt: services.clock.now(),
      toTimestamp: toQueuedTimestamp,
    });
    dispatch(enqueueWrite('create', report));
  };

export const editDangerReport = (report, { type, note }) =>
  enqueueWrite('update', {
    path: getTargetPath('dangerReport', report.id),
    data: dangerReportSchema.validateSync({ type, note }),
  });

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
