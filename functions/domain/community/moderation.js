export const REPORT_REASONS = ['spam', 'offensive', 'inaccurate', 'privacy', 'other'];
export const MODERATION_ACTIONS = ['publish', 'reject', 'ban'];
export const MAX_NOTE_LENGTH = 500;

const COLLECTION_BY_TARGET_TYPE = {
  submission: 'submissions',
  photo: 'photos',
  review: 'reviews',
  dangerReport: 'dangerReports',
  place: 'places',
};
export const TARGET_TYPES = Object.keys(COLLECTION_BY_TARGET_TYPE);

export function getTargetPath(targetType, targetId) {
  return `${COLLECTION_BY_TARGET_TYPE[targetType]}/${targetId}`;
}

export function buildContentReport({ uid, targetType, targetId, reason, note = '', createdAt }) {
  return {
    path: `contentReports/${uid}_${targetType}_${targetId}`,
    data: {
      userId: uid,
      targetType,
      targetId,
      reason,
      note: note.trim(),
      status: 'open',
      createdAt,
    },
  };
}

export function getRulesAcceptancePath(uid) {
  return `rulesAcceptances/${uid}`;
}

export function buildRulesAcceptance({ uid, createdAt }) {
  return { path: getRulesAcceptancePath(uid), data: { userId: uid, createdAt } };
}

export function buildBlock({ uid, blockedUserId, blockedName, createdAt }) {
  return {
    path: `blocks/${uid}_${blockedUserId}`,
    data: { userId: uid, blockedUserId, blockedName: blockedName ?? '', createdAt },
  };
}
