import { computeTrailStats } from '@embellie/domain/trail';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrailFormatters } from '../../../trails/hooks/useTrailFormatters.js';
import { Banner } from '../../../ui/Banner.js';
import { Button } from '../../../ui/Button.js';
import { Text } from '../../../ui/Text.js';
import { TextLink } from '../../../ui/TextLink.js';
import { colors } from '../../../ui/theme.js';
import { useTrackImport } from '../../hooks/useTrackImport.js';
import { FormField } from '../FormField.js';

/** The optional GPX track of a trail. `segments` are those of the Formik field `track`. */
export function TrackField({ segments }) {
  const { t } = useTranslation();
  const { formatTrailKm, formatElevation } = useTrailFormatters();
  const { setFieldValue } = useFormikContext();
  const { importTrack, isReading, failureReason } = useTrackImport();
  const stats = useMemo(() => segments && computeTrailStats(segments), [segments]);

  return (
    <FormField name="track" label={t('submissions.track.label')}>
      {stats ? (
        <Banner
          tone="success"
          icon="map-marker-path"
          title={formatTrailKm(stats.distanceKm)}
          message={
            stats.ascentM !== null &&
            t('submissions.track.ascent', { ascent: formatElevation(stats.ascentM) })
          }
          action={
            <TextLink
              label={t('submissions.track.remove')}
              onPress={() => setFieldValue('track', null)}
            />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon="file-upload-outline"
          label={t('submissions.track.import')}
          isLoading={isReading}
          onPress={importTrack}
        />
      )}
      {failureReason && (
        <Text role="alert" variant="secondary" color={colors.dangerText}>
          {t(`submissions.track.errors.${failureReason}`)}
        </Text>
      )}
    </FormField>
  );
}
