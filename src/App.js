import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createI18n } from './i18n/createI18n.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { CrashScreen } from './navigation/CrashScreen.js';
import { ErrorBoundary } from './navigation/ErrorBoundary.js';
import { ServicesContext } from './services/ServicesContext.js';
import { restoreStore } from './store/restoreStore.js';
import { selectChosenLanguage } from './store/settingsSlice.js';
import { UiProvider } from './ui/UiProvider.js';

/** @param services the native modules and backend clients, built by the entry point. */
export function App({ services }) {
  const [i18n] = useState(() => createI18n(services.locale.language));
  const [store, setStore] = useState(null);
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false);

  useEffect(() => {
    if (hasRestoreFailed) return;
    restoreStore(services).then(
      (restoredStore) => {
        const language = selectChosenLanguage(restoredStore.getState());
        if (language) i18n.changeLanguage(language);
        setStore(restoredStore);
      },
      (error) => {
        services.errorReporter.report(error);
        setHasRestoreFailed(true);
      },
    );
  }, [services, i18n, hasRestoreFailed]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        {hasRestoreFailed && <CrashScreen onRetry={() => setHasRestoreFailed(false)} />}
        {store && (
          <Provider store={store}>
            {/* Sheets and dialogs render in UiProvider's portal, so the boundary goes outside it. */}
            <ErrorBoundary onError={services.errorReporter.report}>
              <UiProvider>
                <AppNavigator />
              </UiProvider>
            </ErrorBoundary>
          </Provider>
        )}
      </I18nextProvider>
    </ServicesContext>
  );
}
