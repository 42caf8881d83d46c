import { useTranslation } from 'react-i18next';

import { IconText } from '../../ui/IconText.js';
import { categoryStyles } from '../../ui/theme.js';
import { useDistanceLabel } from '../hooks/useDistanceLabel.js';

/** One line with the place's category, then `locality` and `distanceKm` when they are given. */
export function PlaceCaption({ category, locality, distanceKm, ...textProps }) {
  const { t } = useTranslation();
  const distance = useDistanceLabel({ category, distanceKm });

  return (
    <IconText icon={categoryStyles[category].icon} {...textProps}>
      {[t(`categories.${category}`), locality, distance].filter(Boolean).join(' · ')}
    </IconText>
  );
}
