import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Trail Detail for `place`. */
export function useOpenTrail(place) {
  const navigation = useNavigation();

  return () => navigation.navigate('TrailDetail', { placeId: place.id, summary: place });
}
