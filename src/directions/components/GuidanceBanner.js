import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, shadows, spacing } from '../../ui/theme.js';

const MAX_FONT_SCALE = 1.4;

/**
 * The card over the map: an icon, then a large `headline`, a muted `lead` and a bold `title`.
 *
 * @param iconRotation degrees clockwise.
 * @param children the content of the strip below.
 */
export function GuidanceBanner({ headline, lead, title, children, ...iconProps }) {
  const { icon, iconRotation = 0, iconBackground = colors.primary } = iconProps;

  return (
    <View style={styles.banner}>
      <View accessible style={[layout.row, styles.main]}>
        <View style={[styles.tile, { backgroundColor: iconBackground }]}>
          <View style={{ transform: [{ rotate: `${iconRotation}deg` }] }}>
            <Icon name={icon} size={44} color={colors.white} />
          </View>
        </View>
        <View style={layout.fill}>
          {Boolean(headline) && (
            <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {headline}
            </Text>
          )}
          {Boolean(lead) && (
            <Text color={colors.muted} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {lead}
            </Text>
          )}
          <Text
            variant={headline ? 'card' : 'screen'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
      </View>
      {Boolean(children) && <View style={styles.strip}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card, backgroundColor: colors.bar, ...shadows.floating },
  main: { gap: spacing.card, padding: spacing.card },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm + 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
  },
});
