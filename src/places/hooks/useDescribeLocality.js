import { getLocalizedLocality } from '@embellie/domain/search/placeSummary';
import { useTranslation } from 'react-i18next';

/** Returns a function that names the town which a place is in or near, or returns undefined. */
export function useDescribeLocality() {
  const { t, i18n } = useTranslation();
  return (place) => {
    const town = getLocalizedLocality(place, i18n.language);
    return place.isOutsideLocality ? t('places.near', { town }) : town;
  };
}
