import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '../../map/AppMap.js';
import { IconButton } from '../../ui/IconButton.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { radii, spacing, TOUCH_TARGET } from '../../ui/theme.js';
import { TrackLayer } from './TrackLayer.js';

const WINDOW_HEIGHT_SHARE = 0.27;

/** The map at the top of Trail Detail, whose bottom edge the page overlaps. `children` are markers. */
export function TrailMap({ segments, isLoop, isExpanded, onToggleExpanded, onBack, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const height = top + useWindowDimensions().height * WINDOW_HEIGHT_SHARE + radii.card;
  const coordinates = useMemo(() => segments.flat(), [segments]);
  // The track stays clear of the buttons: below them on a tall map, between them on a short one.
  const buttonPadding = isExpanded
    ? { top: top + TOUCH_TARGET }
    : { top, left: TOUCH_TARGET, right: TOUCH_TARGET };
  const padding = { ...buttonPadding, bottom: radii.card + spacing.xs };

  return (
    <View style={isExpanded ? layout.fill : { height }}>
      {/* A new map fits the track to its new size. */}
      <AppMap key={String(isExpanded)} isOutdoor fitCoordinates={coordinates} padding={padding}>
        <TrackLayer segments={segments} isLoop={isLoop} />
        {children}
      </AppMap>
      <StatusBarShade />
      <View style={[styles.buttons, { top: top + spacing.sm }]}>
        <IconButton
          variant="floating"
          icon="arrow-left"
          accessibilityLabel={t('common.back')}
          onPress={() => onBack()}
        />
        <IconButton
          variant="floating"
          icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
          accessibilityLabel={isExpanded ? t('trails.collapseMap') : t('map.expand')}
          onPress={() => onToggleExpanded()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.page,
    left: spacing.page,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
