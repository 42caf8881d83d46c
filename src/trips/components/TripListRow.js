import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { PastTripCard } from './PastTripCard.js';
import { TripCard } from './TripCard.js';

/** One row of `buildTripListRows`. */
export function TripListRow({ row: { phase, trips }, today, onOpenTrip }) {
  const { t } = useTranslation();

  if (trips.length === 0) {
    return (
      <Text role="heading" variant="label" color={colors.muted} style={styles.heading}>
        {t(`trips.phases.${phase}`)}
      </Text>
    );
  }
  const CardComponent = phase === 'past' ? PastTripCard : TripCard;
  return (
    <View style={styles.cards}>
      {trips.map((trip) => (
        <CardComponent key={trip.id} trip={trip} today={today} onPress={onOpenTrip} />
      ))}
      {phase === 'past' && trips.length === 1 && <View style={layout.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -spacing.xs },
  cards: { flexDirection: 'row', gap: spacing.gap },
});
