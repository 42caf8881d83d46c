import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';

/** Opens Submit Place from a search around `center`. */
export function SubmitPlaceButton({ center }) {
  const { t } = useTranslation();
  const openSubmitPlace = useOpenContributionForm('SubmitPlace');

  return (
    <Button
      variant="text"
      icon="map-marker-plus-outline"
      label={t('submissions.addMissing')}
      onPress={() => openSubmitPlace({ center })}
    />
  );
}
