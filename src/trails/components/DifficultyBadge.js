import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/Badge.js';

export const DIFFICULTY_TONES = { easy: 'success', moderate: 'warning', hard: 'danger' };

export function DifficultyBadge({ difficulty }) {
  const { t } = useTranslation();

  return <Badge tone={DIFFICULTY_TONES[difficulty]} label={t(`trails.difficulty.${difficulty}`)} />;
}
