import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { TripCover } from './TripCover.js';

export const PastTripCard = memo(function PastTripCard({ trip, onPress }) {
  const { formatDate } = useFormatters();

  return (
    <Card isPadded={false} onPress={() => onPress(trip.id)} style={layout.fill}>
      <TripCover trip={trip} style={styles.cover} />
      <View style={styles.body}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {trip.name}
        </Text>
        <Text variant="secondary">{formatDate(trip.startDate, 'monthYear')}</Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { height: 84 },
  body: { paddingHorizontal: spacing.gap, paddingVertical: spacing.sm },
});
