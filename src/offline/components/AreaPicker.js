import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters.js';
import { AppMap } from '../../map/AppMap.js';
import { useIsOnline } from '../../store/useIsOnline.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { radii, spacing } from '../../ui/theme.js';
import { addAreas } from '../store/areaActions.js';
import { selectAreas } from '../store/areasSlice.js';
import { AreaOutline } from './AreaOutline.js';
import { DetailLevelField } from './DetailLevelField.js';
import { EstimateText } from './EstimateText.js';
import { SelectionOverlay } from './SelectionOverlay.js';

const MAP_HEIGHT = 248;

/** The card where an area is chosen. Takes the results of `useAreaSelection` and `useAreaEstimate`. */
export function AreaPicker({ selection, estimate, onDownload }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const areas = useSelector(selectAreas);
  const { area, bounds, frame, preferredLevel } = selection;
  const { manifest, error, exceededLimit, isListed } = estimate;

  function startDownload() {
    const name = manifest.landmark
      ? t('offline.areaName', { name: getLocalizedName(manifest.landmark, language) })
      : t('offline.unnamedArea');
    dispatch(addAreas([{ name, ...area, manifest }]));
    onDownload();
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <AppMap
        isOutdoor
        style={styles.map}
        fitCoordinates={selection.fitCoordinates}
        onViewportChange={selection.setViewport}
        overlay={
          isOnline && (
            <SelectionOverlay
              frame={frame}
              isValid={!bounds || Boolean(area)}
              onChange={selection.setFrame}
            />
          )
        }
      >
        {areas.map((listedArea) => (
          <AreaOutline key={listedArea.id} area={listedArea} />
        ))}
      </AppMap>
      <View style={styles.controls}>
        <View style={[layout.row, styles.summary]}>
          <EstimateText selection={selection} estimate={estimate} />
          {error ? (
            <Button label={t('common.retry')} onPress={estimate.refetch} style={layout.grow} />
          ) : (
            <Button
              icon="download"
              label={t('offline.download')}
              isDisabled={!manifest || Boolean(exceededLimit) || isListed}
              onPress={startDownload}
              style={layout.grow}
            />
          )}
        </View>
        <DetailLevelField
          value={area?.detailLevel ?? preferredLevel}
          preferredValue={preferredLevel}
          onChange={selection.setPreferredLevel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.map },
  map: { height: MAP_HEIGHT },
  summary: { flexWrap: 'wrap' },
  controls: { gap: spacing.gap, padding: spacing.card, paddingBottom: spacing.gap },
});
