import { getLocalizedName } from '@embellie/domain/languages';
import {
  DEFAULT_TRIP_RADIUS_KM,
  MAX_DESTINATION_NAME_LENGTH,
  MAX_TRIP_DAYS,
  MAX_TRIP_NAME_LENGTH,
} from '@embellie/domain/trip';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScreenBackHandler } from '../../navigation/useScreenBackHandler.js';
import { FormTextField } from '../../ui/FormTextField.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { DiscardDialog } from '../components/DiscardDialog.js';
import { DateFields } from '../components/form/DateFields.js';
import { DestinationField } from '../components/form/DestinationField.js';
import { PlanningFields } from '../components/form/PlanningFields.js';
import { WizardFooter } from '../components/form/WizardFooter.js';
import { WizardHeader } from '../components/form/WizardHeader.js';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { useSaveNewTrip } from '../hooks/useSaveNewTrip.js';
import { validateTripForm } from '../tripForm.js';

const STEPS = ['destination', 'dates', 'preferences'];

const EMPTY_TRIP = {
  name: '',
  destName: '',
  startDate: '',
  endDate: '',
  radiusKm: DEFAULT_TRIP_RADIUS_KM,
  categories: [],
  preferLittleKnown: false,
};

const toDefaultName = (destName) => destName.slice(0, MAX_TRIP_NAME_LENGTH);

/** The destination also names the trip, until the user types another name. */
function applyDestination(values, { name, lat, lon }) {
  const hasDefaultName = values.name === toDefaultName(values.destName);
  return {
    ...values,
    name: hasDefaultName ? toDefaultName(name) : values.name,
    destName: name.slice(0, MAX_DESTINATION_NAME_LENGTH),
    destLat: lat,
    destLon: lon,
  };
}

/** The three-step wizard. With `route.params.place`, it plans a trip around that place. */
export function NewTripScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const place = route.params?.place;
  const saveNewTrip = useSaveNewTrip();
  const [stepIndex, setStepIndex] = useState(place ? 1 : 0);
  const step = STEPS[stepIndex];

  const form = useFormik({
    initialValues: place
      ? applyDestination(EMPTY_TRIP, { ...place, name: getLocalizedName(place, i18n.language) })
      : EMPTY_TRIP,
    validate: validateTripForm,
    onSubmit: saveTrip,
  });
  const { leaveWith, dialogProps } = useLeaveGuard(Boolean(form.values.startDate));

  async function saveTrip(values) {
    const tripId = await saveNewTrip(values, place);
    if (navigation.isFocused()) leaveWith(() => navigation.replace('TripDetail', { tripId }));
  }

  const goToNextStep = () => setStepIndex(stepIndex + 1);
  const goToPreviousStep = () => setStepIndex(stepIndex - 1);
  useScreenBackHandler(stepIndex > 0 && !dialogProps.isOpen, goToPreviousStep);

  function selectDestination(town) {
    form.setValues(applyDestination(form.values, town));
    goToNextStep();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        key={step}
        isScrollable
        header={
          <WizardHeader
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            onClose={navigation.goBack}
          />
        }
        footer={
          step !== 'destination' && (
            <WizardFooter
              isLastStep={step === 'preferences'}
              onBack={goToPreviousStep}
              onNext={goToNextStep}
            />
          )
        }
      >
        <View>
          <Text role="heading" variant="section">
            {t(`trips.wizard.${step}.title`, { destination: form.values.destName })}
          </Text>
          <Text variant="secondary">
            {t(`trips.wizard.${step}.hint`, { maxDays: MAX_TRIP_DAYS })}
          </Text>
        </View>
        {step === 'destination' && <DestinationField onSelect={selectDestination} />}
        {step === 'dates' && <DateFields />}
        {step === 'preferences' && (
          <>
            <FormTextField name="name" label={t('trips.form.name')} returnKeyType="done" />
            <PlanningFields />
          </>
        )}
      </Screen>
      <DiscardDialog {...dialogProps} />
    </FormikProvider>
  );
}
