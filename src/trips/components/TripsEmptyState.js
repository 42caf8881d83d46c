import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/hooks/useAccount.js';
import { Button } from '../../ui/Button.js';
import { CoverFan } from '../../ui/CoverFan.js';
import { EmptyState } from '../../ui/EmptyState.js';

export function TripsEmptyState({ onNewTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <EmptyState
      illustration={<CoverFan />}
      title={t('trips.empty.title')}
      message={t('trips.empty.message')}
      actionLabel={t('trips.newTrip')}
      actionIcon="plus"
      onAction={onNewTrip}
    >
      <Button
        variant="text"
        label={account ? t('trips.empty.explore') : t('trips.empty.signIn')}
        onPress={() => navigation.navigate(account ? 'ExploreTab' : 'SignIn')}
      />
    </EmptyState>
  );
}
