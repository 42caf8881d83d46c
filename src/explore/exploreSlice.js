import { createSlice } from '@reduxjs/toolkit';
import { accountChanged } from '../store/sessionSlice.js';

const MAX_RECENT_SEARCH_COUNT = 6;

function addRecentSearch(state, search) {
  const otherSearches = state.recentSearches.filter(({ id }) => id !== search.id);
  state.recentSearches = [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

export const exploreSlice = createSlice({
  name: 'explore',
  // A recent search is `{ id, town }` or `{ id, place }`.
  initialState: { lastTown: null, recentSearches: [] },
  reducers: {
    townChosen(state, { payload: town }) {
      state.lastTown = town;
      addRecentSearch(state, { id: `town-${town.id}`, town });
    },
    searchResultOpened(state, { payload: place }) {
      addRecentSearch(state, { id: place.id, place });
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountChanged, (state, { payload: { account } }) => {
      if (!account) state.recentSearches = [];
    }),
  selectors: {
    selectLastTown: (state) => state.lastTown,
    selectRecentSearches: (state) => state.recentSearches,
  },
});

export const { townChosen, searchResultOpened, recentSearchesCleared } = exploreSlice.actions;
export const { selectLastTown, selectRecentSearches } = exploreSlice.selectors;
