import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen isScrollable>
      <EmptyState
        icon="weather-lightning"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}
