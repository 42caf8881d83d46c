import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon.js';
import { IconText } from '../../ui/IconText.js';
import { TEXT_HIT_SLOP } from '../../ui/TextLink.js';
import { colors, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useOriginName } from '../hooks/useOriginName.js';

/** Names the centre of the search, and lets the user change it. */
export function OriginButton({ origin, places, onPress }) {
  const { t } = useTranslation();
  const name = useOriginName(origin, places);

  return (
    <Touchable
      accessibilityHint={t('explore.changeOrigin')}
      hitSlop={TEXT_HIT_SLOP}
      onPress={onPress}
      style={styles.button}
    >
      <IconText
        icon="map-marker"
        variant="label"
        color={colors.link}
        numberOfLines={1}
        style={styles.label}
      >
        {name ? t('explore.origins.town', { name }) : t(`explore.origins.${origin.type}`)}
      </IconText>
      <Icon name="chevron-down" size={16} color={colors.link} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1, marginLeft: -spacing.xxs },
});
