export const SEARCH_RADII_KM = [5, 10, 25, 50, 100];
export const MAX_SEARCH_RADIUS_KM = Math.max(...SEARCH_RADII_KM);
export const SORT_ORDERS = ['distance', 'popularity'];
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
