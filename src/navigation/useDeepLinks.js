import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext.js';

const PLACE_LINK_PATTERN = /^embellie:\/\/place\/([\w-]+)\/?(?:[?#].*)?$/;

/** Opens Place Detail for an `embellie://place/<id>` link. */
export function useDeepLinks() {
  const { linking } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      linking.subscribe((url) => {
        const placeId = PLACE_LINK_PATTERN.exec(url)?.[1];
        if (!placeId) return;
        navigation.navigate('ExploreTab', {
          screen: 'PlaceDetail',
          params: { placeId },
          initial: false,
        });
      }),
    [linking, navigation],
  );
}
