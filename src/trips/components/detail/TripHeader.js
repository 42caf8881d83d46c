import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { IconButton } from '../../../ui/IconButton.js';
import { ScreenHeader } from '../../../ui/ScreenHeader.js';
import { describeTrip } from '../../tripText.js';
import { TripMenu } from './TripMenu.js';

export function TripHeader({ trip }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={trip.name}
      subtitle={describeTrip(trip, { t, format })}
      onBack={navigation.goBack}
    >
      <IconButton
        icon="format-list-checks"
        accessibilityLabel={t('checklists.title')}
        onPress={() => navigation.navigate('TripChecklist', { tripId: trip.id })}
      />
      <TripMenu trip={trip} />
    </ScreenHeader>
  );
}
