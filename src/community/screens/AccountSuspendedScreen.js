import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';

export function AccountSuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { contactEmail, linking, errorReporter } = useServices();

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('community.suspended.title')} onBack={navigation.goBack} />}
    >
      <EmptyState
        icon="account-cancel-outline"
        title={t('community.suspended.summary')}
        message={t('community.suspended.message', { email: contactEmail })}
        actionLabel={t('community.suspended.contact')}
        actionIcon="email-outline"
        onAction={() => linking.openUrl(`mailto:${contactEmail}`).catch(errorReporter.report)}
      >
        <Button
          variant="text"
          label={t('community.rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </EmptyState>
    </Screen>
  );
}
