import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip.js';
import { spacing } from '../../ui/theme.js';
import { FormField } from './FormField.js';

/** Chips that set the Formik field `name`. An option is `{ value, label, icon?, iconColor? }`. */
export function ChoiceField({ name, label, options }) {
  const [field, , { setValue }] = useField(name);

  return (
    <FormField name={name} label={label}>
      <View style={styles.chips}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            isSelected={value === field.value}
            onPress={() => setValue(value)}
            {...chipProps}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
