export const APPROVALS_TO_PUBLISH = 3;
const REJECTION_MARGIN = 3;

export function getVoteId(uid, targetType, targetId) {
  return `${uid}_${targetType}_${targetId}`;
}

/** Only a review can be edited, so a photo is always at its first revision. */
export function getRevision(target) {
  return target.revision ?? 1;
}

export function buildVote({ uid, targetType, target, value, createdAt }) {
  return {
    path: `votes/${getVoteId(uid, targetType, target.id)}`,
    data: {
      userId: uid,
      targetType,
      targetId: target.id,
      value,
      revision: getRevision(target),
      createdAt,
    },
  };
}

function getStatus({ approveVotes, rejectVotes }) {
  if (approveVotes >= APPROVALS_TO_PUBLISH) return 'published';
  return rejectVotes - approveVotes >= REJECTION_MARGIN ? 'rejected' : 'pending';
}

/**
 * Counts `values` ('approve' or 'reject', in the order of casting). The first threshold reached
 * sets `status`; later votes change only the counts.
 */
export function tallyVotes(values) {
  const tally = { approveVotes: 0, rejectVotes: 0, status: 'pending' };
  for (const value of values) {
    tally[value === 'approve' ? 'approveVotes' : 'rejectVotes'] += 1;
    if (tally.status === 'pending') tally.status = getStatus(tally);
  }
  return tally;
}
