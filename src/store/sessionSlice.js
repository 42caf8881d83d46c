import { createSlice } from '@reduxjs/toolkit';

// The account is stored so that a start without a connection does not wait for Firebase Auth.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { account: null },
  reducers: {
    /** Payload: `{ account, records }`. The root reducer loads `records` into the account slices. */
    accountChanged(state, { payload }) {
      state.account = payload.account;
    },
    accountRefreshed(state, { payload: account }) {
      if (state.account?.uid === account.uid) state.account = account;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectUid: (state) => state.account?.uid ?? null,
  },
});

export const { accountChanged, accountRefreshed } = sessionSlice.actions;
export const { selectAccount, selectUid } = sessionSlice.selectors;
