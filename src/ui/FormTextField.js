import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField.js';

/** A TextField bound to the Formik field `name`, whose error is a key or `{ key, values }`. */
export function FormTextField({ name, ...props }) {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);

  return (
    <TextField
      value={value}
      onChangeText={(text) => setValue(text)}
      onBlur={() => setTouched(true)}
      error={touched && error ? t(error.key ?? error, error.values) : undefined}
      {...props}
    />
  );
}
