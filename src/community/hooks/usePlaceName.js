import { getLocalizedName } from '@embellie/domain/languages';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetPlaceQuery } from '../../places/services/placesApi.js';

/** Returns the name of the place `placeId`, or a neutral word until it is known. */
export function usePlaceName(placeId) {
  const { t, i18n } = useTranslation();
  const { currentData: place } = useGetPlaceQuery(placeId ?? skipToken);
  return place ? getLocalizedName(place, i18n.language) : t('community.targets.place');
}
