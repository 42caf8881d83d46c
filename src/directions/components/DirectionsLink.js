import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText } from '../../ui/IconText.js';
import { layout } from '../../ui/layout.js';
import { colors, spacing, TOUCH_TARGET } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useOpenDirections } from '../hooks/useOpenDirections.js';

const HIT_SLOP = spacing.xs;

/** A row that describes the way to `place` with `icon` and `text`, and opens its directions. */
export function DirectionsLink({ place, icon, text, style }) {
  const { t, i18n } = useTranslation();
  const openDirections = useOpenDirections(place);
  const name = getLocalizedName(place, i18n.language);

  return (
    <Touchable
      accessibilityLabel={t('directions.linkLabel', { name, text })}
      hitSlop={HIT_SLOP}
      onPress={openDirections}
      style={[layout.row, styles.row, style]}
    >
      <IconText icon={icon} style={layout.fill}>
        {text}
      </IconText>
      <IconText icon="directions" variant="label" color={colors.link}>
        {t('directions.title')}
      </IconText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET - 2 * HIT_SLOP, paddingHorizontal: spacing.sm },
});
