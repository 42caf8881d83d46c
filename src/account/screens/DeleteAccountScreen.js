import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { CheckboxRow } from '../../ui/CheckboxRow.js';
import { Footer } from '../../ui/Footer.js';
import { layout } from '../../ui/layout.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { TextField } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import { useToast } from '../../ui/ToastProvider.js';
import { AccountErrorBanner } from '../components/AccountErrorBanner.js';
import { TopicRow } from '../components/TopicRow.js';
import { useDeleteAccountMutation, useReauthenticateMutation } from '../services/deletionApi.js';
import { closeSession } from '../services/session.js';

const CONSEQUENCES = [
  { topic: 'erased', icon: 'delete-outline' },
  { topic: 'anonymous', icon: 'incognito' },
];

export function DeleteAccountScreen({ account, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [password, setPassword] = useState('');
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const [reauthenticate, reauthentication] = useReauthenticateMutation();
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  // An interrupted deletion can already have removed the login, so resuming it takes no password.
  const isInterrupted =
    deletion.isError && deletion.error.details?.reason !== 'requiresRecentLogin';

  async function confirmDeletion() {
    if (!isInterrupted && (await reauthenticate(password)).error) return;
    if ((await deleteAccount({ shouldDeleteContent })).error) return;
    navigation.goBack();
    await dispatch(closeSession({ shouldDiscardUnsent: true }));
    showToast({ message: t('deletion.done') });
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('deletion.title')}
          subtitle={account.email}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Footer>
          <Button
            variant="danger"
            label={isInterrupted ? t('deletion.resume') : t('deletion.confirm')}
            isDisabled={!password}
            isLoading={reauthentication.isLoading || deletion.isLoading}
            onPress={confirmDeletion}
            style={layout.fill}
          />
        </Footer>
      }
    >
      <Text color={colors.muted}>{t('deletion.warning')}</Text>
      <ListGroup>
        {CONSEQUENCES.map(({ topic, icon }) => (
          <TopicRow
            key={topic}
            icon={icon}
            title={t(`deletion.${topic}.title`)}
            text={t(`deletion.${topic}.text`)}
          />
        ))}
      </ListGroup>
      {isInterrupted ? (
        <Banner
          role="alert"
          tone="warning"
          icon="alert-circle-outline"
          message={t('deletion.interrupted')}
        />
      ) : (
        <>
          <CheckboxRow
            label={t('deletion.deleteContent')}
            isChecked={shouldDeleteContent}
            onChange={setShouldDeleteContent}
          />
          <TextField
            label={t('account.password')}
            hint={t('deletion.passwordHint')}
            value={password}
            onChangeText={setPassword}
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
          />
          <AccountErrorBanner error={reauthentication.error ?? deletion.error} />
        </>
      )}
    </Screen>
  );
}
