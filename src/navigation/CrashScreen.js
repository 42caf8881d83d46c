import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';
import { UiProvider } from '../ui/UiProvider.js';

/** Replaces the whole interface, including its UiProvider. */
export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <UiProvider>
      <Screen isScrollable>
        <EmptyState
          icon="weather-lightning"
          title={t('app.crash.title')}
          message={t('app.crash.message')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      </Screen>
    </UiProvider>
  );
}
