import { accountChanged } from '../store/sessionSlice.js';
import { exploreSlice, searchResultOpened } from './exploreSlice.js';

const state = exploreSlice.reducer(undefined, searchResultOpened({ id: 'castle' }));
const changeAccount = (account) => exploreSlice.reducer(state, accountChanged({ account }));

test('signing out clears the recent searches', () => {
  expect(changeAccount(null).recentSearches).toEqual([]);
});

test('signing in keeps the recent searches', () => {
  expect(changeAccount({ uid: 'user-1' }).recentSearches).toHaveLength(1);
});
