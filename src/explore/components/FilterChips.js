import { SEARCH_RADII_KM } from '@embellie/domain/search/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Chip } from '../../ui/Chip.js';
import { ChipRow } from '../../ui/ChipRow.js';
import { OptionSheet } from '../../ui/OptionSheet.js';
import { colors } from '../../ui/theme.js';
import { CategoryFilter } from './CategoryFilter.js';

export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);
  const isSortedByPopularity = filters.sortBy === 'popularity';
  const toggleSort = () => onChange({ sortBy: isSortedByPopularity ? 'distance' : 'popularity' });

  return (
    <ChipRow>
      <CategoryFilter
        categories={filters.categories}
        onChange={(categories) => onChange({ categories })}
      />
      <Chip
        hasMenu
        label={formatLength(filters.radiusKm * 1000)}
        accessibilityHint={t('explore.filters.distance')}
        onPress={() => setIsRadiusSheetOpen(true)}
      />
      <Chip
        icon="white-balance-sunny"
        iconColor={colors.sun}
        label={t('explore.filters.goodWeather')}
        accessibilityHint={t('explore.goodWeatherRule')}
        isSelected={filters.favourableWeatherOnly}
        onPress={() => onChange({ favourableWeatherOnly: !filters.favourableWeatherOnly })}
      />
      <Chip
        icon="fire"
        iconColor={colors.dangerText}
        label={t('explore.filters.popular')}
        isSelected={isSortedByPopularity}
        onPress={toggleSort}
      />
      <Chip
        icon="diamond-stone"
        iconColor={colors.link}
        label={t('explore.filters.littleKnown')}
        isSelected={filters.littleKnownOnly}
        onPress={() => onChange({ littleKnownOnly: !filters.littleKnownOnly })}
      />
      <OptionSheet
        isOpen={isRadiusSheetOpen}
        title={t('explore.filters.distance')}
        options={SEARCH_RADII_KM.map((value) => ({ value, label: formatLength(value * 1000) }))}
        value={filters.radiusKm}
        onSelect={(radiusKm) => onChange({ radiusKm })}
        onClose={() => setIsRadiusSheetOpen(false)}
      />
    </ChipRow>
  );
}
