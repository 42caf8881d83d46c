import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button.js';
import { layout } from '../../ui/layout.js';
import { useOpenDirections } from '../hooks/useOpenDirections.js';

/** A footer's button. It is disabled until `place` has loaded. */
export function DirectionsButton({ place, variant }) {
  const { t } = useTranslation();
  const openDirections = useOpenDirections(place);

  return (
    <Button
      variant={variant}
      icon="directions"
      label={t('directions.title')}
      isDisabled={!place}
      onPress={openDirections}
      style={layout.grow}
    />
  );
}
