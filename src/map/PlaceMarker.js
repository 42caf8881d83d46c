import { getLocalizedName } from '@embellie/domain/languages';
import { memo } from 'react';

import { useFormatters } from '../i18n/useFormatters.js';
import { categoryStyles } from '../ui/theme.js';
import { DiscMarker } from './DiscMarker.js';
import { LabelMarker } from './LabelMarker.js';
import { PinMarker } from './PinMarker.js';

/** A place in its category's colour: a disc, or a named pin when selected. */
export const PlaceMarker = memo(function PlaceMarker({ place, isSelected, onPress }) {
  const name = getLocalizedName(place, useFormatters().language);
  const handlePress = onPress && (() => onPress(place));
  const markerProps = {
    ...categoryStyles[place.category],
    coordinate: place,
    accessibilityLabel: name,
    onPress: handlePress,
  };

  if (!isSelected) return <DiscMarker {...markerProps} />;
  return (
    <>
      <PinMarker {...markerProps} />
      <LabelMarker aria-hidden coordinate={place} text={name} onPress={handlePress} />
    </>
  );
});
