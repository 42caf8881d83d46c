import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner.js';
import { IconText } from '../../ui/IconText.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';

/** Says how far the track and its figures can be relied on. */
export function TrailNotices({ trail }) {
  const { t } = useTranslation();
  const gapCount = trail.geometry.length - 1;

  return (
    <>
      {Boolean(trail.storedAt) && <OfflineNotice storedAt={trail.storedAt} />}
      {trail.isPartial && (
        <Banner
          tone="warning"
          icon="map-marker-question-outline"
          title={t('trails.partial.title')}
          message={t('trails.partial.message')}
        />
      )}
      {gapCount > 0 && !trail.isPartial && (
        <IconText icon="information-outline">{t('trails.gaps', { count: gapCount })}</IconText>
      )}
    </>
  );
}
