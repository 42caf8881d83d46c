import { getLocalizedName } from '@embellie/domain/languages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { IconButton } from '../../../ui/IconButton.js';
import { colors, spacing } from '../../../ui/theme.js';
import { StopSummary } from './StopSummary.js';

export const SuggestionRow = memo(function SuggestionRow({ place, distanceKm, dayIndex, onAdd }) {
  const { t } = useTranslation();
  const { formatLength, language } = useFormatters();

  return (
    <View style={styles.row}>
      <StopSummary place={place} detail={formatLength(distanceKm * 1000)} />
      <IconButton
        icon="plus-circle-outline"
        color={colors.link}
        accessibilityLabel={t('trips.nearby.add', { name: getLocalizedName(place, language) })}
        onPress={() => onAdd(place, dayIndex)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
});
