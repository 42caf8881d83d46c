import { suggestItems } from '@embellie/domain/checklist';
import { getLocalizedName } from '@embellie/domain/languages';
import { PLACE_FORECAST_DAY_COUNT } from '@embellie/domain/weather';
import { useMemo } from 'react';
import { useFormatters } from '../../i18n/useFormatters.js';
import { PlaceCover } from '../../places/components/PlaceCover.js';
import { layout } from '../../ui/layout.js';
import { useForecast } from '../../weather/hooks/useForecast.js';
import { ChecklistPage } from '../components/ChecklistPage.js';
import { getPlaceChecklistId } from '../store/checklistIds.js';

export function PlaceChecklistScreen({ route }) {
  const { place } = route.params;
  const { language } = useFormatters();
  const forecast = useForecast(place);

  const suggestions = useMemo(() => {
    const weatherDays = forecast.days.slice(0, PLACE_FORECAST_DAY_COUNT);
    return suggestItems({ places: [place], weatherDays });
  }, [place, forecast.days]);

  return (
    <ChecklistPage
      checklistId={getPlaceChecklistId(place.id)}
      suggestions={suggestions}
      forecast={forecast}
      subtitle={getLocalizedName(place, language)}
      cover={<PlaceCover place={place} style={layout.fill} />}
    />
  );
}
