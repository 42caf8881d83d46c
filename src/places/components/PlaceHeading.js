import { computeDistanceKm } from '@embellie/domain/geo';
import { getLocalizedName } from '@embellie/domain/languages';
import { StyleSheet, View } from 'react-native';

import { useUserPosition } from '../../explore/hooks/useUserPosition.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Rating } from '../../ui/Rating.js';
import { spacing } from '../../ui/theme.js';
import { useDescribeLocality } from '../hooks/useDescribeLocality.js';
import { PlaceCaption } from './PlaceCaption.js';
import { PlaceTitle } from './PlaceTitle.js';

export function PlaceHeading({ place }) {
  const { language } = useFormatters();
  const { position } = useUserPosition();
  const describeLocality = useDescribeLocality();

  return (
    <View style={styles.heading}>
      <PlaceTitle name={getLocalizedName(place, language)}>
        {place.ratingCount > 0 && <Rating average={place.ratingAvg} count={place.ratingCount} />}
      </PlaceTitle>
      <PlaceCaption
        category={place.category}
        locality={describeLocality(place)}
        distanceKm={position && computeDistanceKm(position, place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
