import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { useFormatters } from '../../i18n/useFormatters.js';
import { useScreenBackHandler } from '../../navigation/useScreenBackHandler.js';
import { useOpenPlace } from '../../places/hooks/useOpenPlace.js';
import { useServices } from '../../services/ServicesContext.js';
import { useToast } from '../../ui/ToastProvider.js';
import { searchResultOpened } from '../exploreSlice.js';
import { DEFAULT_FILTERS, findViewportRadiusKm } from '../filters.js';
import { usePlaceSearch } from './usePlaceSearch.js';
import { useSearchOrigin } from './useSearchOrigin.js';
import { useSearchQuery } from './useSearchQuery.js';

const MIN_LIST_PLACE_COUNT = 10;
const MIN_MAP_PLACE_COUNT = 200;

function useSearchField() {
  const [text, setText] = useState('');
  const [isOpen, setIsOpen] = useState(false);

  function close() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  function cancel() {
    setText('');
    close();
  }

  return { text, setText, isOpen, open: () => setIsOpen(true), close, cancel };
}

/** The state and actions that the list and the map of Explore share. */
export function useExplore() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { linking } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const openPlaceDetail = useOpenPlace();
  const [isMapShown, setIsMapShown] = useState(false);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const searchField = useSearchField();
  const query = useSearchQuery(searchField.text);
  const { origin, userPosition, ...originActions } = useSearchOrigin();

  const parameters = origin && {
    center: origin.center,
    language,
    ...filters,
    ...(query && { query }),
  };
  // Each page under the weather filter costs forecasts, so the map does not load ahead then.
  const shouldLoadAhead = isMapShown && !filters.favourableWeatherOnly;
  const results = usePlaceSearch(
    parameters,
    shouldLoadAhead ? MIN_MAP_PLACE_COUNT : MIN_LIST_PLACE_COUNT,
  );

  useScreenBackHandler(searchField.isOpen || isMapShown, () =>
    searchField.isOpen ? searchField.cancel() : setIsMapShown(false),
  );

  const hasQuery = query !== '';
  const openPlace = useCallback(
    (place) => {
      Keyboard.dismiss();
      if (hasQuery) dispatch(searchResultOpened(place));
      openPlaceDetail(place);
    },
    [dispatch, hasQuery, openPlaceDetail],
  );

  const updateFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  function chooseTown(town) {
    searchField.cancel();
    originActions.chooseTown(town);
  }

  /** Resolves to the device's position, or to undefined after telling the user why there is none. */
  async function choosePosition() {
    const { status, position } = await originActions.choosePosition();
    if (position) {
      searchField.cancel();
      return position;
    }
    showToast({
      message: status === 'unavailable' ? t('explore.noFix') : t('explore.locationDenied'),
      actionLabel: t('explore.settings'),
      onAction: () => linking.openSettings(),
    });
    return undefined;
  }

  function chooseViewport(viewport) {
    originActions.chooseArea(viewport.center);
    updateFilters({ radiusKm: findViewportRadiusKm(viewport) });
  }

  return {
    origin,
    userPosition,
    filters,
    parameters,
    query,
    results,
    searchField,
    isMapShown,
    setIsMapShown,
    updateFilters,
    chooseTown,
    choosePosition,
    chooseViewport,
    openPlace,
  };
}
