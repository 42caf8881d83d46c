import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../ui/theme.js';
import { DiscMarker } from './DiscMarker.js';

export const UserMarker = memo(function UserMarker({ coordinate }) {
  const { t } = useTranslation();

  return (
    <DiscMarker
      coordinate={coordinate}
      color={colors.primary}
      haloColor={colors.positionHalo}
      size={18}
      zIndex={-1}
      accessibilityLabel={t('map.userPosition')}
    />
  );
});
