import { changeTripDates, listDisplacedStops, removeStops } from '@embellie/domain/tripStops';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../ui/Button.js';
import { Footer } from '../../../ui/Footer.js';
import { FormTextField } from '../../../ui/FormTextField.js';
import { layout } from '../../../ui/layout.js';
import { Screen } from '../../../ui/Screen.js';
import { ScreenHeader } from '../../../ui/ScreenHeader.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { editTrip } from '../../store/tripActions.js';
import { pickTripFields, validateTripForm } from '../../tripForm.js';
import { DiscardDialog } from '../DiscardDialog.js';
import { DateFields } from './DateFields.js';
import { PlanningFields } from './PlanningFields.js';
import { ShorteningDialog } from './ShorteningDialog.js';

function applyForm(trip, fields, shouldKeepStops) {
  const droppedStops = shouldKeepStops ? [] : listDisplacedStops(trip, fields);
  const droppedIds = droppedStops.map((stop) => stop.place.id);
  return { ...changeTripDates(removeStops(trip, droppedIds), fields), ...fields };
}

export function EditTripForm({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [displacedCount, setDisplacedCount] = useState(0);
  const form = useFormik({
    initialValues: pickTripFields(trip),
    validate: validateTripForm,
    onSubmit: async (values) => {
      const stopCount = listDisplacedStops(trip, values).length;
      if (stopCount > 0) setDisplacedCount(stopCount);
      else saveTrip({ shouldKeepStops: true });
    },
  });
  const { leaveWith, dialogProps } = useLeaveGuard(form.dirty);

  function saveTrip({ shouldKeepStops }) {
    const fields = pickTripFields(form.values);
    dispatch(editTrip(trip.id, (current) => applyForm(current, fields, shouldKeepStops)));
    leaveWith(navigation.goBack);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        header={
          <ScreenHeader title={t('trips.menu.edit')} backIcon="close" onBack={navigation.goBack} />
        }
        footer={
          <Footer>
            <Button label={t('common.save')} onPress={form.submitForm} style={layout.fill} />
          </Footer>
        }
      >
        <FormTextField name="name" label={t('trips.form.name')} returnKeyType="done" />
        <DateFields />
        <PlanningFields />
      </Screen>
      {displacedCount > 0 && (
        <ShorteningDialog
          stopCount={displacedCount}
          onConfirm={saveTrip}
          onCancel={() => setDisplacedCount(0)}
        />
      )}
      <DiscardDialog {...dialogProps} />
    </FormikProvider>
  );
}
