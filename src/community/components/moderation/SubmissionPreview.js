import { decodeSubmissionTrack } from '@embellie/domain/community/submissions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapCard } from '../../../map/MapCard.js';
import { MapLine } from '../../../map/MapLine.js';
import { PlaceMarker } from '../../../map/PlaceMarker.js';
import { PlaceCaption } from '../../../places/components/PlaceCaption.js';
import { Banner } from '../../../ui/Banner.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { PhotoButton } from '../photos/PhotoButton.js';

/** What a moderator needs to judge a submission, or a published place. */
export function SubmissionPreview({ submission }) {
  const { t } = useTranslation();
  const { id, lat, lon, track, category, description, createdAt, photoIds = [] } = submission;
  const coordinates = useMemo(
    () => (track ? decodeSubmissionTrack(track).flat() : [{ lat, lon }]),
    [track, lat, lon],
  );
  const photos = photoIds.map((photoId) => ({ id: photoId, createdAt }));

  return (
    <>
      <PlaceCaption category={category} />
      {Boolean(description) && <Text color={colors.cloud}>{description}</Text>}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <PhotoButton key={photo.id} photos={photos} index={index} style={styles.photo} />
          ))}
        </View>
      )}
      <MapCard height={120} fitCoordinates={coordinates} style={styles.map}>
        {track && <MapLine coordinates={coordinates} />}
        <PlaceMarker place={{ id, name: submission.name, category, lat, lon }} />
      </MapCard>
      {Boolean(submission.aiReason) && (
        <Banner
          tone="info"
          icon="creation"
          title={t('moderation.aiReason')}
          message={submission.aiReason}
        />
      )}
      {Boolean(submission.appealNote) && (
        <Banner
          tone="warning"
          icon="scale-balance"
          title={t('moderation.appealNote')}
          message={submission.appealNote}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 104, height: 78, borderRadius: radii.badge },
  map: { borderRadius: radii.row },
});
