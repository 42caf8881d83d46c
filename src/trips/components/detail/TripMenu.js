import { getTripPhase, MAX_TRIP_NAME_LENGTH } from '@embellie/domain/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useToday } from '../../../services/useToday.js';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.js';
import { IconButton } from '../../../ui/IconButton.js';
import { OptionSheet } from '../../../ui/OptionSheet.js';
import { spacing } from '../../../ui/theme.js';
import { useToast } from '../../../ui/ToastProvider.js';
import { useRegeneration } from '../../hooks/useRegeneration.js';
import { addTrip, removeTrip } from '../../store/tripActions.js';
import { buildProgrammeText } from '../../tripText.js';

/** The button, sheet and confirmations of the actions on a whole trip. */
export function TripMenu({ trip }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { sharing } = useServices();
  const isPast = getTripPhase(trip, useToday()) === 'past';
  const { regenerate, isRegenerating } = useRegeneration(trip);
  // 'menu', 'regenerate', 'delete' or null.
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function openCopy() {
    const suffix = t('trips.menu.copySuffix');
    const name = `${trip.name.slice(0, MAX_TRIP_NAME_LENGTH - suffix.length - 1)} ${suffix}`;
    navigation.replace('TripDetail', { tripId: dispatch(addTrip({ ...trip, name })) });
    showToast({ message: t('trips.menu.duplicated') });
  }

  function shareProgramme() {
    return sharing.shareText({
      title: trip.name,
      message: buildProgrammeText(trip, { t, format }),
    });
  }

  async function confirmRegeneration() {
    await regenerate();
    closeOverlay();
  }

  function confirmDeletion() {
    navigation.goBack();
    dispatch(removeTrip(trip.id));
    showToast({ message: t('trips.delete.done') });
  }

  const actions = {
    edit: {
      icon: 'pencil-outline',
      run: () => navigation.navigate('EditTrip', { tripId: trip.id }),
    },
    ...(!isPast && { regenerate: { icon: 'autorenew', run: () => setOverlay('regenerate') } }),
    share: { icon: 'share-variant-outline', run: shareProgramme },
    duplicate: { icon: 'content-copy', run: openCopy },
    delete: { icon: 'trash-can-outline', isDestructive: true, run: () => setOverlay('delete') },
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('trips.menu.title')}
        onPress={() => setOverlay('menu')}
        style={styles.button}
      />
      <OptionSheet
        isOpen={overlay === 'menu'}
        title={trip.name}
        options={Object.entries(actions).map(([value, { icon, isDestructive }]) => ({
          value,
          label: t(`trips.menu.${value}`),
          icon,
          isDestructive,
        }))}
        onSelect={(value) => actions[value].run()}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isOpen={overlay === 'regenerate'}
        title={t('trips.regenerate.title')}
        message={t('trips.regenerate.message')}
        confirmLabel={t('trips.menu.regenerate')}
        isLoading={isRegenerating}
        onConfirm={confirmRegeneration}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        isDestructive
        title={t('trips.delete.title')}
        message={t('trips.delete.message', { name: trip.name })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.gap },
});
