import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { layout } from '../../ui/layout.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { useOpenTrail } from '../hooks/useOpenTrail.js';
import { useTrail } from '../hooks/useTrail.js';
import { DifficultyBadge } from './DifficultyBadge.js';
import { PROFILE_THUMBNAIL_HEIGHT, ProfileThumbnail } from './ProfileThumbnail.js';
import { TrailFigures } from './TrailFigures.js';

/**
 * The section of Place Detail for a place that has a `trailPreview`. It loads the trail for its
 * profile, which also stores the copy that Trail Detail shows offline.
 */
export function TrailSummary({ place }) {
  const { t } = useTranslation();
  const openTrail = useOpenTrail(place);
  const { trail, profile, error } = useTrail(place.id);
  const { trailPreview: preview, durationMin } = place;
  const isProfileLoading = preview.ascentM !== null && !trail && !error;
  const shape = trail?.isLoop ? t('trails.loop') : t('trails.title');

  return (
    <Card onPress={openTrail} style={styles.card}>
      <View style={layout.row}>
        <Text variant="card" style={layout.fill}>
          {preview.isPartial ? t('trails.partial.title') : shape}
        </Text>
        <DifficultyBadge difficulty={preview.difficulty} />
      </View>
      <TrailFigures trail={{ ...preview, durationMin }} />
      {isProfileLoading && <Skeleton height={PROFILE_THUMBNAIL_HEIGHT} />}
      {profile?.hasElevation && <ProfileThumbnail profile={profile} />}
      <View style={layout.row}>
        <Text variant="bodyStrong" color={colors.link} style={layout.fill}>
          {t('trails.open')}
        </Text>
        <Icon name="chevron-right" color={colors.link} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
});
