import { useTranslation } from 'react-i18next';
import { SubmitPlaceButton } from '../../community/components/submissions/SubmitPlaceButton.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { CLEARED_FILTERS, findWiderRadiusKm, hasActiveFilters } from '../filters.js';

export function NoResults({ filters, center, onChange }) {
  const { t } = useTranslation();
  const radiusKm = findWiderRadiusKm(filters.radiusKm);

  return (
    <EmptyState
      icon="map-search-outline"
      title={t('explore.noPlaces')}
      message={filters.favourableWeatherOnly && t('explore.goodWeatherRule')}
      actionLabel={t('explore.widen', { radiusKm })}
      onAction={radiusKm && (() => onChange({ radiusKm }))}
    >
      {hasActiveFilters(filters) && (
        <Button
          variant="text"
          label={t('explore.clearFilters')}
          onPress={() => onChange(CLEARED_FILTERS)}
        />
      )}
      <SubmitPlaceButton center={center} />
    </EmptyState>
  );
}
