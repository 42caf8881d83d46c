import { getLocalizedName } from '@embellie/domain/languages';
import { memo } from 'react';

import { useFormatters } from '../../i18n/useFormatters.js';
import { PinMarker } from '../../map/PinMarker.js';
import { categoryStyles } from '../../ui/theme.js';

export const DestinationMarker = memo(function DestinationMarker({ place }) {
  const name = getLocalizedName(place, useFormatters().language);

  return (
    <PinMarker {...categoryStyles[place.category]} coordinate={place} accessibilityLabel={name} />
  );
});
