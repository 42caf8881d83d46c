import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/FormTextField.js';

export function EmailField(props) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
