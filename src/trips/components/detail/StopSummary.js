import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { PlaceCover } from '../../../places/components/PlaceCover.js';
import { useOpenPlace } from '../../../places/hooks/useOpenPlace.js';
import { layout } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.js';
import { radii } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';

/** A place's thumbnail, name and category, followed by `detail`. Pressing it opens the place. */
export function StopSummary({ place, detail, children, ...pressProps }) {
  const { t } = useTranslation();
  const { formatMinutes, language } = useFormatters();
  const openPlace = useOpenPlace();
  const duration = place.durationMin && formatMinutes(place.durationMin);

  return (
    <Touchable onPress={() => openPlace(place)} style={[layout.row, layout.fill]} {...pressProps}>
      <PlaceCover place={place} style={styles.cover} />
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {getLocalizedName(place, language)}
        </Text>
        <Text variant="secondary">
          {[t(`categories.${place.category}`), duration, detail].filter(Boolean).join(' · ')}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { width: 48, height: 48, borderRadius: radii.badge },
});
