import { sampleProfile } from '@embellie/domain/trailProfile';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { IconText } from '../../ui/IconText.js';
import { layout } from '../../ui/layout.js';
import { categoryStyles, colors } from '../../ui/theme.js';
import { BearingBanner } from './BearingBanner.js';
import { GuidanceBanner } from './GuidanceBanner.js';

/** The banner for a trail's `progress`: what remains of it, or the way to the track. */
export function TrailInstruction({ progress, profile, pose }) {
  const { t } = useTranslation();
  const { formatLength, formatElevation } = useFormatters();
  const { status, profileM, nearestPoint, remainingM, remainingAscentM } = progress;

  if (nearestPoint) {
    const isOffTrack = status === 'offTrack';
    return (
      <BearingBanner
        pose={pose}
        target={nearestPoint}
        lead={isOffTrack ? t('directions.trail.offTrack') : t('directions.trail.join')}
        iconBackground={isOffTrack ? colors.danger : colors.primary}
      />
    );
  }
  const { ele } = sampleProfile(profile, profileM);
  return (
    <GuidanceBanner
      icon={categoryStyles.trail.icon}
      iconBackground={categoryStyles.trail.color}
      headline={formatLength(remainingM)}
      title={t('directions.trail.remaining')}
    >
      {ele !== null && (
        <>
          <IconText icon="arrow-top-right" variant="label" style={layout.fill}>
            {t('directions.trail.ascent', { ascent: formatElevation(remainingAscentM) })}
          </IconText>
          <IconText icon="image-filter-hdr">
            {t('directions.trail.altitude', { altitude: formatElevation(ele) })}
          </IconText>
        </>
      )}
    </GuidanceBanner>
  );
}
