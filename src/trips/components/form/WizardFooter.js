import { countTripDays } from '@embellie/domain/trip';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button.js';
import { Footer } from '../../../ui/Footer.js';
import { layout } from '../../../ui/layout.js';

/** Back, and the step's main action: Continue after the dates, or the final save. */
export function WizardFooter({ isLastStep, onBack, onNext }) {
  const { t } = useTranslation();
  const { values, errors, isSubmitting, submitForm } = useFormikContext();
  const hasValidDates = Boolean(values.startDate) && !errors.endDate;
  const continueLabel = hasValidDates
    ? t('trips.wizard.continueWithDays', { count: countTripDays(values) })
    : t('trips.wizard.continue');

  return (
    <Footer>
      <Button
        variant="secondary"
        label={t('trips.wizard.previous')}
        isDisabled={isSubmitting}
        onPress={onBack}
        style={styles.back}
      />
      <Button
        label={isLastStep ? t('trips.wizard.plan') : continueLabel}
        isDisabled={!hasValidDates}
        isLoading={isSubmitting}
        onPress={isLastStep ? submitForm : onNext}
        style={layout.fill}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'stretch', minWidth: 104 },
});
