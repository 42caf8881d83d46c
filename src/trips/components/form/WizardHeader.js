import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../../ui/ScreenHeader.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii, spacing } from '../../../ui/theme.js';

export function WizardHeader({ stepIndex, stepCount, onClose }) {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('trips.newTrip')} backIcon="close" onBack={onClose}>
        <Text variant="secondary">
          {t('trips.wizard.step', { step: stepIndex + 1, total: stepCount })}
        </Text>
      </ScreenHeader>
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.page,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
});
