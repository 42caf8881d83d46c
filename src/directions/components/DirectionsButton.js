import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button.js';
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
      style={styles.button}
    />
  );
}

// Its label is one word, which must not break when the footer is narrow.
const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
