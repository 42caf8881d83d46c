import { MAX_RATING } from '@embellie/domain/community/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon.js';
import { colors } from '../../../ui/theme.js';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function Stars({ rating }) {
  const { t } = useTranslation();
  return (
    <View accessible accessibilityLabel={t('common.rating', { rating })} style={styles.row}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name="star"
          size={16}
          color={value <= rating ? colors.sun : colors.track}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
