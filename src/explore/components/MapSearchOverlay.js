import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { colors, radii, shadows, spacing } from '../../ui/theme.js';
import { SearchControls } from './SearchControls.js';
import { SearchResults } from './SearchResults.js';

/**
 * The search controls that float over the map, and cover it with results while the field is open.
 * With `onSearchArea`, it offers to search the visible area.
 */
export function MapSearchOverlay({ explore, onSearchArea }) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const { isOpen } = explore.searchField;
  const storedAt = explore.results.firstPage?.storedAt;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[isOpen ? styles.panel : styles.controls, { paddingTop }]}
    >
      <SearchControls
        explore={explore}
        trailing={
          <Button
            variant="secondary"
            icon="format-list-bulleted"
            label={t('explore.list')}
            onPress={() => explore.setIsMapShown(false)}
          />
        }
      />
      {isOpen ? (
        <SearchResults explore={explore} />
      ) : (
        <>
          {storedAt && <OfflineNotice storedAt={storedAt} style={[styles.pill, styles.notice]} />}
          {onSearchArea && (
            <Button
              icon="refresh"
              label={t('explore.searchArea')}
              onPress={onSearchArea}
              style={styles.pill}
            />
          )}
        </>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  pill: { alignSelf: 'center', borderRadius: radii.round, ...shadows.floating },
  notice: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    backgroundColor: colors.overlay,
  },
});
