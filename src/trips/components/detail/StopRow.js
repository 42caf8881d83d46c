import { getLocalizedName } from '@embellie/domain/languages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { StopDangerFlag } from '../../../community/components/dangers/StopDangerFlag.js';
import { Card } from '../../../ui/Card.js';
import { IconButton } from '../../../ui/IconButton.js';
import { layout } from '../../../ui/layout.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { StopLeg } from './StopLeg.js';
import { StopNumber } from './StopNumber.js';
import { StopSummary } from './StopSummary.js';

export const DRAG_DELAY_MS = 250;
const CARD_HEIGHT = 62;

/** A stop and the leg to `nextPlace`. A long press drags it; a press on its handle calls `onMove`. */
export const StopRow = memo(function StopRow({ place, nextPlace, number, dayIndex, ...actions }) {
  const { t, i18n } = useTranslation();
  const dragProps = { onLongPress: useReorderableDrag(), delayLongPress: DRAG_DELAY_MS };
  const name = getLocalizedName(place, i18n.language);

  return (
    <View style={styles.row}>
      <StopNumber
        number={number}
        dayIndex={dayIndex}
        isLast={!nextPlace}
        centerY={CARD_HEIGHT / 2}
      />
      <View style={layout.fill}>
        <Card isPadded={false} style={styles.card}>
          <StopSummary place={place} {...dragProps}>
            {place.category === 'trail' && <StopDangerFlag placeId={place.id} />}
          </StopSummary>
          <IconButton
            icon="close"
            color={colors.muted}
            accessibilityLabel={t('trips.stop.remove', { name })}
            onPress={() => actions.onRemove(place)}
          />
          <IconButton
            icon="drag-horizontal-variant"
            color={colors.muted}
            accessibilityLabel={t('trips.stop.move', { name })}
            onPress={() => actions.onMove(place)}
            {...dragProps}
          />
        </Card>
        {nextPlace && <StopLeg from={place} to={nextPlace} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CARD_HEIGHT,
    paddingLeft: spacing.xs + 2,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.row,
  },
});
