import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { IconText } from '../../ui/IconText.js';
import { categoryStyles } from '../../ui/theme.js';

/** One line with the place's category, then `locality` and `distanceKm` when they are given. */
export function PlaceCaption({ category, locality, distanceKm, ...textProps }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const distance = Number.isFinite(distanceKm) && formatLength(distanceKm * 1000);

  return (
    <IconText icon={categoryStyles[category].icon} {...textProps}>
      {[t(`categories.${category}`), locality, distance].filter(Boolean).join(' · ')}
    </IconText>
  );
}
