import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscMarker } from '../../map/DiscMarker.js';
import { MapLine } from '../../map/MapLine.js';
import { categoryStyles, colors } from '../../ui/theme.js';

/** A track on a map: one line per segment, its start and, unless it is a loop, its finish. */
export const TrackLayer = memo(function TrackLayer({ segments, isLoop, lineWidth }) {
  const { t } = useTranslation();

  return (
    <>
      {segments.map((points, index) => (
        <MapLine key={index} coordinates={points} width={lineWidth} />
      ))}
      {!isLoop && (
        <DiscMarker
          coordinate={segments.at(-1).at(-1)}
          color={colors.card}
          icon="flag-checkered"
          size={24}
          accessibilityLabel={t('trails.finish')}
        />
      )}
      <DiscMarker
        coordinate={segments[0][0]}
        color={categoryStyles.trail.color}
        icon="play"
        size={24}
        accessibilityLabel={t('trails.start')}
      />
    </>
  );
});
