import { getLocalizedDescription } from '@embellie/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Text } from '../../ui/Text.js';
import { TextLink } from '../../ui/TextLink.js';
import { colors, spacing } from '../../ui/theme.js';

// About five lines on a phone, so that collapsing to three always hides something.
const LONG_DESCRIPTION_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

export function PlaceDescription({ place }) {
  const { t } = useTranslation();
  const description = getLocalizedDescription(place, useFormatters().language);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description) return null;
  const isCollapsed = description.length > LONG_DESCRIPTION_LENGTH && !isExpanded;

  return (
    <View style={styles.description}>
      <Text color={colors.cloud} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </Text>
      {isCollapsed && <TextLink label={t('places.readMore')} onPress={() => setIsExpanded(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.xs },
});
