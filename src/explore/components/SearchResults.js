import { RecentSearches } from './RecentSearches.js';
import { ResultList } from './ResultList.js';

/** The list under the search field: suggestions while it is open and empty, else the results. */
export function SearchResults({ explore }) {
  const Content = explore.searchField.isOpen && !explore.query ? RecentSearches : ResultList;

  return <Content explore={explore} />;
}
