import { Formik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../ui/Button.js';
import { CoverArt } from '../../ui/CoverArt.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { colors, radii } from '../../ui/theme.js';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight.js';
import { CredentialsForm } from '../components/CredentialsForm.js';
import { signInSchema, signUpSchema } from '../formSchemas.js';
import { useAccount } from '../hooks/useAccount.js';
import { useSignInMutation, useSignUpMutation } from '../services/accountApi.js';

// With less room, the cover would push the form out of view.
const MIN_HEIGHT_FOR_COVER = 720;
const INITIAL_VALUES = { displayName: '', email: '', password: '' };

/** Signs in or creates an account, then returns to the screen that asked for it. */
export function SignInScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const isSignedIn = Boolean(useAccount());
  const [isSignUp, setIsSignUp] = useState(Boolean(route.params?.isSignUp));
  const signInMutation = useSignInMutation();
  const signUpMutation = useSignUpMutation();
  const [authenticate, { error }] = isSignUp ? signUpMutation : signInMutation;
  const schema = isSignUp ? signUpSchema : signInSchema;

  const visibleHeight = useWindowDimensions().height - useKeyboardHeight();

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={isSignUp ? t('account.signUpTitle') : t('account.signInTitle')}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
    >
      {visibleHeight >= MIN_HEIGHT_FOR_COVER && (
        <CoverArt category="other" palette="goldenHour" seed="sign-in" style={styles.cover} />
      )}
      <Text color={colors.muted}>{t('account.benefits')}</Text>
      <Formik
        initialValues={INITIAL_VALUES}
        validationSchema={schema}
        onSubmit={(values) => authenticate({ ...schema.cast(values), language: i18n.language })}
      >
        <CredentialsForm
          isSignUp={isSignUp}
          error={error}
          onForgotPassword={(email) => navigation.navigate('PasswordReset', { email })}
        />
      </Formik>
      <Button
        variant="text"
        label={isSignUp ? t('account.switchToSignIn') : t('account.switchToSignUp')}
        onPress={() => setIsSignUp(!isSignUp)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 184, borderRadius: radii.card, overflow: 'hidden' },
});
