import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens Place Detail, which shows the given summary while it loads. */
export function useOpenPlace() {
  const navigation = useNavigation();

  return useCallback(
    (place) => navigation.navigate('PlaceDetail', { placeId: place.id, summary: place }),
    [navigation],
  );
}
