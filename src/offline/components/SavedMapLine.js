import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconText } from '../../ui/IconText.js';
import { colors } from '../../ui/theme.js';
import { areAllPointsCovered } from '../coverage.js';
import { selectSavedAreas } from '../store/areasSlice.js';

/** Confirms that saved areas hold both ends of a journey; renders nothing otherwise. */
export function SavedMapLine({ position, destination }) {
  const { t } = useTranslation();
  const areas = useSelector(selectSavedAreas);
  if (!areAllPointsCovered(areas, [position, destination])) return null;

  return (
    <IconText icon="check-circle" iconColor={colors.success}>
      {t('offline.mapSaved')}
    </IconText>
  );
}
