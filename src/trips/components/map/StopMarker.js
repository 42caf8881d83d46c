import { getLocalizedName } from '@embellie/domain/languages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscMarker } from '../../../map/DiscMarker.js';
import { getDayColor } from '../../../ui/theme.js';

// Where the selected day's markers overlap, the earlier stop is on top.
const TOP_Z_INDEX = 20;

export const StopMarker = memo(function StopMarker({ place, dayIndex, number, ...props }) {
  const { lat, lon, size, isDaySelected, onPress } = props;
  const { t, i18n } = useTranslation();
  const { fill, text } = getDayColor(dayIndex);
  const name = getLocalizedName(place, i18n.language);

  return (
    <DiscMarker
      coordinate={{ lat, lon }}
      color={fill}
      textColor={text}
      text={number}
      size={size}
      zIndex={isDaySelected ? Math.max(TOP_Z_INDEX - number, 2) : 1}
      accessibilityLabel={t('trips.stop.marker', { day: dayIndex + 1, number, name })}
      onPress={() => onPress(dayIndex, place)}
    />
  );
});
