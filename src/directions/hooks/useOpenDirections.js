import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the directions to `place`. */
export function useOpenDirections(place) {
  const navigation = useNavigation();

  return () => navigation.navigate('Directions', { place });
}
