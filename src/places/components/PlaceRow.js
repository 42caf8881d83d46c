import { getLocalizedName } from '@embellie/domain/languages';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { TrailCaption } from '../../trails/components/TrailCaption.js';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { Rating } from '../../ui/Rating.js';
import { Text } from '../../ui/Text.js';
import { radii, spacing } from '../../ui/theme.js';
import { useDescribeLocality } from '../hooks/useDescribeLocality.js';
import { PlaceCaption } from './PlaceCaption.js';
import { PlaceCover } from './PlaceCover.js';

/** A place summary in a list. `children` go under its text, and `trailing` on its right. */
export function PlaceRow({ place, onPress, trailing, coverSize = 72, style, children, ...props }) {
  const { language } = useFormatters();
  const locality = useDescribeLocality()(place);

  return (
    <Card
      onPress={onPress && (() => onPress(place))}
      style={[layout.row, styles.row, style]}
      {...props}
    >
      <PlaceCover place={place} style={[styles.cover, { width: coverSize, height: coverSize }]} />
      <View style={styles.text}>
        <Text variant="card" numberOfLines={2}>
          {getLocalizedName(place, language)}
        </Text>
        <PlaceCaption category={place.category} distanceKm={place.distanceKm} numberOfLines={1} />
        {place.trailPreview && <TrailCaption preview={place.trailPreview} />}
        <View style={styles.details}>
          {place.ratingCount > 0 && <Rating average={place.ratingAvg} count={place.ratingCount} />}
          {Boolean(locality) && (
            <Text variant="secondary" numberOfLines={1} style={layout.fill}>
              {locality}
            </Text>
          )}
        </View>
        {children}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm - 1, paddingRight: spacing.gap, borderRadius: radii.row },
  cover: { borderRadius: radii.badge },
  text: { flex: 1, gap: spacing.xxs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
