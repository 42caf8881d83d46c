import { PASSWORD_MIN_LENGTH } from '@embellie/domain/accounts';
import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.js';
import { FormTextField } from '../../ui/FormTextField.js';
import { TextLink } from '../../ui/TextLink.js';
import { spacing } from '../../ui/theme.js';
import { AccountErrorBanner } from './AccountErrorBanner.js';
import { EmailField } from './EmailField.js';

// The keyboard stays open while its Next key moves to the following field.
const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' };

export function CredentialsForm({ isSignUp, error, onForgotPassword }) {
  const { t } = useTranslation();
  const { values, isSubmitting, submitForm } = useFormikContext();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const emailRef = useRef(null);
  const passwordRef = useRef(null);

  return (
    <View style={styles.form}>
      {isSignUp && (
        <FormTextField
          name="displayName"
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
          autoCapitalize="words"
          autoComplete="nickname"
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => emailRef.current.focus()}
        />
      )}
      <EmailField
        ref={emailRef}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <FormTextField
        ref={passwordRef}
        name="password"
        label={t('account.password')}
        hint={isSignUp && t('account.passwordHint', { length: PASSWORD_MIN_LENGTH })}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <View style={styles.links}>
        <TextLink
          label={isPasswordVisible ? t('account.hidePassword') : t('account.showPassword')}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
        {!isSignUp && (
          <TextLink
            label={t('account.forgotPassword')}
            onPress={() => onForgotPassword(values.email)}
          />
        )}
      </View>
      <AccountErrorBanner error={error} />
      <Button
        label={isSignUp ? t('account.createAccount') : t('account.signIn')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.page },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
});
