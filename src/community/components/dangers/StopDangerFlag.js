import { useTranslation } from 'react-i18next';
import { IconText } from '../../../ui/IconText.js';
import { colors } from '../../../ui/theme.js';
import { useTrailDangers } from '../../hooks/useTrailDangers.js';

/** Flags a trip's stop on the trail `placeId` while it has an active danger. */
export function StopDangerFlag({ placeId }) {
  const { t } = useTranslation();
  const { items, error, staleSince } = useTrailDangers(placeId);

  if (items.length > 0) {
    return (
      <IconText icon="alert" variant="label" color={colors.dangerText}>
        {t('dangers.flag', { count: items.length, typeName: t(`dangers.types.${items[0].type}`) })}
      </IconText>
    );
  }
  if (!error && !staleSince) return null;
  return <IconText icon="cloud-off-outline">{t('dangers.uncheckedTitle')}</IconText>;
}
