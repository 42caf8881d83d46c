import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedInAction } from '../../../account/hooks/useSignedInAction.js';
import { Button } from '../../../ui/Button.js';
import { layout } from '../../../ui/layout.js';
import { AddToTripSheet } from './AddToTripSheet.js';

export function AddToTripButton({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useSignedInAction(() => setIsOpen(true));
  const closeSheet = () => setIsOpen(false);

  function openWizard() {
    closeSheet();
    navigation.navigate('NewTrip', { place });
  }

  return (
    <>
      <Button
        icon="plus"
        label={t('trips.add.title')}
        onPress={() => openSheet()}
        style={layout.grow}
      />
      {isOpen && <AddToTripSheet place={place} onNewTrip={openWizard} onClose={closeSheet} />}
    </>
  );
}
