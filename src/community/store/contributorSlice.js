import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectUnsentWrites } from '../../store/writeQueueSlice.js';
import { applyUnsentWrites } from './applyUnsentWrites.js';

/** What the app must know about the account without a connection. */
export const contributorSlice = createSlice({
  name: 'contributor',
  initialState: {
    isBanned: false,
    isModerator: false,
    hasAcceptedRules: false,
    blocks: [],
    seenDecisionKeys: [],
  },
  reducers: {
    userDocumentReceived(state, { payload: user }) {
      state.isBanned = Boolean(user.banned);
      state.isModerator = user.role === 'moderator';
    },
    rulesAccepted(state) {
      state.hasAcceptedRules = true;
    },
    blocksReceived(state, { payload: blocks }) {
      state.blocks = blocks;
    },
    decisionsSeen(state, { payload: decisionKeys }) {
      state.seenDecisionKeys = decisionKeys;
    },
  },
  selectors: { selectContributor: (state) => state },
});

export const { userDocumentReceived, rulesAccepted, blocksReceived, decisionsSeen } =
  contributorSlice.actions;
export const { selectContributor } = contributorSlice.selectors;

export const selectBlocks = createSelector(
  [(state) => selectContributor(state).blocks, selectUnsentWrites],
  (blocks, writes) => applyUnsentWrites(blocks, writes, 'blocks'),
);

export const selectBlockedUserIds = createSelector(
  [selectBlocks],
  (blocks) => new Set(blocks.map(({ blockedUserId }) => blockedUserId)),
);
