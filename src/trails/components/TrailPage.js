import { getLocalizedName } from '@embellie/domain/languages';
import { sampleProfile } from '@embellie/domain/trailProfile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DangerBanner } from '../../community/components/dangers/DangerBanner.js';
import { DangerMarkers } from '../../community/components/dangers/DangerMarkers.js';
import { ReportDangerButton } from '../../community/components/dangers/ReportDangerButton.js';
import { toProfileMarkers } from '../../community/dangerStyles.js';
import { useTrailDangers } from '../../community/hooks/useTrailDangers.js';
import { DirectionsButton } from '../../directions/components/DirectionsButton.js';
import { FollowTrailButton } from '../../directions/components/FollowTrailButton.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useScreenBackHandler } from '../../navigation/useScreenBackHandler.js';
import { PlaceTitle } from '../../places/components/PlaceTitle.js';
import { Card } from '../../ui/Card.js';
import { Footer } from '../../ui/Footer.js';
import { layout } from '../../ui/layout.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { CursorMarker } from './CursorMarker.js';
import { DaylightAdvice } from './DaylightAdvice.js';
import { DifficultyBadge } from './DifficultyBadge.js';
import { ElevationCard } from './ElevationCard.js';
import { ExportGpxButton } from './ExportGpxButton.js';
import { SurfaceBar } from './SurfaceBar.js';
import { TrailFigures } from './TrailFigures.js';
import { TrailMap } from './TrailMap.js';
import { TrailNotices } from './TrailNotices.js';

/** The layout of Trail Detail. The map stays in view, so that it can follow the profile's cursor. */
export function TrailPage({ place, trail, segments, profile, onBack }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dangers = useTrailDangers(trail.placeId, profile);
  const [cursorM, setCursorM] = useState(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  useScreenBackHandler(isMapExpanded, () => setIsMapExpanded(false));

  const name = place ? getLocalizedName(place, language) : t('trails.title');
  const elevationCard = (
    <ElevationCard
      profile={profile}
      cursorM={cursorM}
      onCursorChange={setCursorM}
      markers={toProfileMarkers(dangers)}
    />
  );

  return (
    <View style={styles.page}>
      <TrailMap
        segments={segments}
        isLoop={trail.isLoop}
        isExpanded={isMapExpanded}
        onToggleExpanded={() => setIsMapExpanded(!isMapExpanded)}
        onBack={onBack}
      >
        <DangerMarkers dangers={dangers} />
        {cursorM !== null && <CursorMarker coordinate={sampleProfile(profile, cursorM)} />}
      </TrailMap>
      {isMapExpanded ? (
        <View style={[styles.panel, styles.compactPanel]}>{elevationCard}</View>
      ) : (
        <ScrollView
          style={[layout.fill, styles.panel]}
          contentContainerStyle={[layout.page, styles.content]}
        >
          <PlaceTitle name={name}>
            <DifficultyBadge difficulty={trail.difficulty} />
          </PlaceTitle>
          <DangerBanner dangers={dangers} />
          <TrailNotices trail={trail} />
          <Card style={styles.figures}>
            <TrailFigures trail={trail} />
          </Card>
          {elevationCard}
          <SurfaceBar shares={trail.surfaceShares} />
          {/* The duration of a partial trail is too short to plan a start time on. */}
          {!trail.isPartial && (
            <DaylightAdvice finish={segments.at(-1).at(-1)} durationMin={trail.durationMin} />
          )}
          <FollowTrailButton place={place} />
          <ExportGpxButton name={name} segments={segments} source={trail.source} />
        </ScrollView>
      )}
      <Footer>
        <ReportDangerButton isCompact placeId={trail.placeId} style={layout.grow} />
        <DirectionsButton place={place} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  panel: {
    marginTop: -radii.card,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  compactPanel: { padding: spacing.page },
  content: { paddingTop: spacing.card },
  figures: { paddingVertical: spacing.gap - 2 },
});
