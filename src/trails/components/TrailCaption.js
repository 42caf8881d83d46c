import { useTranslation } from 'react-i18next';

import { Text } from '../../ui/Text.js';
import { tones } from '../../ui/theme.js';
import { useTrailFormatters } from '../hooks/useTrailFormatters.js';
import { DIFFICULTY_TONES } from './DifficultyBadge.js';

/** One line of a trail's card, from its `trailPreview`: difficulty, length and ascent. */
export function TrailCaption({ preview: { difficulty, distanceKm, ascentM, isPartial } }) {
  const { t } = useTranslation();
  const { formatElevation, formatTrailKm } = useTrailFormatters();
  const details = [
    isPartial && t('trails.partial.short'),
    formatTrailKm(distanceKm),
    Number.isFinite(ascentM) && `+${formatElevation(ascentM)}`,
  ];

  return (
    <Text variant="secondary" numberOfLines={1}>
      <Text variant="label" color={tones[DIFFICULTY_TONES[difficulty]].color}>
        {t(`trails.difficulty.${difficulty}`)}
      </Text>
      {['', ...details.filter(Boolean)].join(' · ')}
    </Text>
  );
}
