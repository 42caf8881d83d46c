import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { CoverArt } from '../../ui/CoverArt.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';

export function SignInCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      <CoverArt category="lake" palette="morning" seed="sign-in" style={styles.cover} />
      <View style={styles.content}>
        <Text variant="section">{t('account.signedOutTitle')}</Text>
        <Text variant="secondary">{t('account.benefits')}</Text>
        <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          variant="secondary"
          label={t('account.signUpTitle')}
          onPress={() => navigation.navigate('SignIn', { isSignUp: true })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 176 },
  content: { gap: spacing.sm, padding: spacing.card },
});
