import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton.js';
import { radii, spacing } from '../ui/theme.js';
import { AppMap } from './AppMap.js';

/** A rounded map inside a scrolling page. It does not pan; pressing it calls `onExpand`. */
export function MapCard({ height = 200, onExpand, style, ...mapProps }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.card, { height }, style]}>
      <AppMap isInteractive={false} onPress={onExpand && (() => onExpand())} {...mapProps} />
      {onExpand && (
        <IconButton
          variant="floating"
          icon="arrow-expand"
          accessibilityLabel={t('map.expand')}
          onPress={() => onExpand()}
          style={styles.expand}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.map },
  expand: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
