import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card.js';
import { Icon } from '../../../ui/Icon.js';
import { Text } from '../../../ui/Text.js';
import { colors, spacing, TOUCH_TARGET } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';
import { FormField } from '../FormField.js';
import { RATINGS } from './Stars.js';

/** The Formik field `rating`. */
export function RatingField() {
  const { t } = useTranslation();
  const [{ value: rating }, , { setValue }] = useField('rating');

  return (
    <FormField name="rating">
      <Card style={styles.card}>
        <View role="radiogroup" accessibilityLabel={t('reviews.rating')} style={styles.stars}>
          {RATINGS.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === rating}
              accessibilityLabel={t('reviews.starCount', { count: value })}
              onPress={() => setValue(value)}
            >
              <Icon
                name={value <= rating ? 'star' : 'star-outline'}
                size={TOUCH_TARGET}
                color={value <= rating ? colors.sun : colors.disabled}
              />
            </Touchable>
          ))}
        </View>
        <Text variant="bodyStrong" color={rating ? colors.text : colors.muted}>
          {t(`reviews.ratings.${rating}`)}
        </Text>
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  stars: { flexDirection: 'row', gap: spacing.sm },
});
