import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button.js';
import { IconButton } from '../../../ui/IconButton.js';
import { layout } from '../../../ui/layout.js';
import { Sheet } from '../../../ui/Sheet.js';
import { TextField } from '../../../ui/TextField.js';
import { useToast } from '../../../ui/ToastProvider.js';
import { useSetModeratorRoleMutation } from '../../services/contributionsApi.js';
import { RequestErrorBanner } from '../RequestErrorBanner.js';

/** Grants or revokes the moderator role of an account, by its email address. */
export function RolesButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [email, setEmail] = useState('');
  const [setModeratorRole, { error, isLoading }] = useSetModeratorRoleMutation();
  const buttonProps = { isDisabled: isLoading || !email.trim(), style: layout.fill };

  async function saveRole(isModerator) {
    if ((await setModeratorRole({ email: email.trim(), isModerator })).error) return;
    setIsOpen(false);
    setEmail('');
    showToast({ message: t('moderation.roles.saved') });
  }

  return (
    <>
      <IconButton
        icon="shield-account-outline"
        accessibilityLabel={t('moderation.roles.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('moderation.roles.title')} onClose={() => setIsOpen(false)}>
        <TextField
          label={t('account.email')}
          hint={t('moderation.roles.hint')}
          defaultValue={email}
          onChangeText={setEmail}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <RequestErrorBanner error={error} />
        <View style={layout.row}>
          <Button
            {...buttonProps}
            variant="danger"
            label={t('moderation.roles.revoke')}
            onPress={() => saveRole(false)}
          />
          <Button
            {...buttonProps}
            label={t('moderation.roles.grant')}
            onPress={() => saveRole(true)}
          />
        </View>
      </Sheet>
    </>
  );
}
