import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';

/** A `label` above a control, and the error of the Formik field `name` once the form is sent. */
export function FormField({ name, label, hint, children }) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormikContext();
  const error = submitCount > 0 && errors[name];

  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Text variant="label" color={colors.muted}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color={colors.dangerText}>
          {t(error.key, error.values)}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
});
