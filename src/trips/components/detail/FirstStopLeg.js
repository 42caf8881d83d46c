import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionsLink } from '../../../directions/components/DirectionsLink.js';
import { spacing } from '../../../ui/theme.js';

/** The way to a day's first stop. It ends the list's header, and cancels the header's spacing. */
export function FirstStopLeg({ place }) {
  const { t } = useTranslation();

  return (
    <DirectionsLink
      place={place}
      icon="crosshairs-gps"
      text={t('directions.fromPosition')}
      style={styles.leg}
    />
  );
}

const styles = StyleSheet.create({
  leg: { marginTop: -spacing.sm, marginBottom: -spacing.gap },
});
