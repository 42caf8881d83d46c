import { decodeRouteGeometry } from '@embellie/domain/routing/geometry';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '../../map/AppMap.js';
import { MapLayerButton } from '../../map/MapLayerButton.js';
import { MapLine } from '../../map/MapLine.js';
import { UserMarker } from '../../map/UserMarker.js';
import { IconButton } from '../../ui/IconButton.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { spacing, TOUCH_TARGET } from '../../ui/theme.js';
import { PANEL_OVERLAP } from './BottomPanel.js';
import { DestinationMarker } from './DestinationMarker.js';
import { RouteLine } from './RouteLine.js';

const LINE_WIDTH = 5;

/** The whole `route` or, after an `error`, a dotted line to the destination. */
export function PreviewMap({ origin, destination, route, error, onBack }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const top = useSafeAreaInsets().top + spacing.gap;
  const coordinates = useMemo(
    () => [origin, ...(route ? decodeRouteGeometry(route.polyline) : []), destination],
    [origin, destination, route],
  );
  const padding = {
    top: top + TOUCH_TARGET,
    bottom: PANEL_OVERLAP + spacing.xs,
    left: TOUCH_TARGET,
    right: TOUCH_TARGET,
  };

  // The panel below grows with its notices, which would hide an end of the route.
  const fitRoute = useEffectEvent(() => isReady && cameraRef.current.fitCoordinates(coordinates));
  useEffect(() => {
    fitRoute();
  }, [height]);

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <AppMap
        ref={cameraRef}
        onReady={() => setIsReady(true)}
        fitCoordinates={coordinates}
        padding={padding}
        attributionSide="left"
      >
        {route && <RouteLine route={route} width={LINE_WIDTH} />}
        {error && <MapLine isDashed coordinates={coordinates} width={LINE_WIDTH} />}
        <UserMarker coordinate={origin} />
        <DestinationMarker place={destination} />
      </AppMap>
      <StatusBarShade />
      <IconButton
        variant="floating"
        icon="arrow-left"
        accessibilityLabel={t('common.back')}
        onPress={() => onBack()}
        style={[styles.button, { top, left: spacing.page }]}
      />
      <MapLayerButton style={[styles.button, { top, right: spacing.page }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
