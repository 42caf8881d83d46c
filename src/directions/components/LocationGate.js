import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { colors } from '../../ui/theme.js';
import { useLiveFix } from '../hooks/useLiveFix.js';

const STATUS_ICONS = {
  pending: 'crosshairs-gps',
  undetermined: 'map-marker-radius-outline',
  denied: 'map-marker-off-outline',
  unavailable: 'crosshairs-off',
};

/** Calls `children` with the result of `useLiveFix` once it has a fix, or explains why it has none. */
export function LocationGate({ title, subtitle, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useServices();
  const liveFix = useLiveFix();
  const { status, canAskAgain, retry } = liveFix;

  // On iOS, a full-screen back swipe would take over a pan of the map.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (status === 'ready') return <View style={styles.screen}>{children(liveFix)}</View>;

  const settingsLabel = t('directions.location.openSettings');
  const allowAction = { actionLabel: t('directions.location.allow'), onAction: retry };
  const settingsAction = { actionLabel: settingsLabel, onAction: linking.openSettings };
  const actions = {
    undetermined: allowAction,
    denied: canAskAgain ? allowAction : settingsAction,
    unavailable: { actionLabel: t('common.retry'), onAction: retry },
  };
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />}
    >
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`directions.location.${status}.title`)}
        message={t(`directions.location.${status}.message`)}
        {...actions[status]}
      >
        {status === 'pending' && <ActivityIndicator color={colors.link} />}
        {status === 'unavailable' && (
          <Button variant="text" label={settingsLabel} onPress={() => linking.openSettings()} />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.bar },
});
