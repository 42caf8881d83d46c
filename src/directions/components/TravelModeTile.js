import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card.js';
import { IconText } from '../../ui/IconText.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { useTravelFormatters } from '../hooks/useTravelFormatters.js';

export const TRAVEL_MODE_ICONS = { car: 'car', foot: 'walk' };

function getStatusKey(error) {
  if (!error) return 'directions.calculating';
  if (error.code !== 'not-found') return 'directions.unavailable';
  return error.details?.reason === 'tooFarToWalk' ? 'directions.tooFar' : 'directions.noRoute';
}

/** A travel mode with the time and distance of its `result` from `useRoute`. */
export function TravelModeTile({ travelMode, result: { route, error }, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatLength, formatTravelTime } = useTravelFormatters();
  const label = t(`directions.modes.${travelMode}`);
  const [summary, distance] = route
    ? [formatTravelTime(route.durationS), formatLength(route.distanceM)]
    : [t(getStatusKey(error))];

  return (
    <Card
      accessibilityLabel={[label, summary, distance].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={() => onPress(travelMode)}
      style={styles.tile}
    >
      <IconText
        icon={TRAVEL_MODE_ICONS[travelMode]}
        variant="label"
        color={isSelected ? colors.link : colors.muted}
      >
        {label}
      </IconText>
      {route ? (
        <View style={styles.figures}>
          <Text variant="section">{summary}</Text>
          <Text variant="secondary">{distance}</Text>
        </View>
      ) : (
        <Text color={colors.muted} style={styles.status}>
          {summary}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, padding: spacing.gap, borderRadius: radii.row },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  status: { lineHeight: 24 },
});
