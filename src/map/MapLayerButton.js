import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../ui/IconButton.js';
import { colors } from '../ui/theme.js';
import { useToast } from '../ui/ToastProvider.js';
import { outdoorMapToggled, selectIsOutdoorMap } from './mapSlice.js';

/** Switches every map between the native base map and our outdoor tiles. */
export function MapLayerButton({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOutdoor = useSelector(selectIsOutdoorMap);

  function toggleLayer() {
    dispatch(outdoorMapToggled());
    showToast({ message: isOutdoor ? t('map.standardShown') : t('map.outdoorShown') });
  }

  return (
    <IconButton
      variant="floating"
      role="switch"
      aria-checked={isOutdoor}
      icon={isOutdoor ? 'layers' : 'layers-outline'}
      color={isOutdoor ? colors.link : colors.text}
      accessibilityLabel={t('map.outdoor')}
      onPress={toggleLayer}
      style={style}
    />
  );
}
