import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CREDIT_URLS } from '../../services/creditUrls.js';
import { useServices } from '../../services/ServicesContext.js';
import { Text } from '../../ui/Text.js';
import { TEXT_HIT_SLOP } from '../../ui/TextLink.js';
import { Touchable } from '../../ui/Touchable.js';

/** The link that the CC BY 4.0 licence of the weather data requires. */
export function WeatherCredit({ style }) {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <Touchable
      role="link"
      hitSlop={TEXT_HIT_SLOP}
      onPress={() => linking.openUrl(CREDIT_URLS.openMeteo)}
      style={[styles.link, style]}
    >
      <Text variant="caption">{t('weather.credit')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end' },
});
