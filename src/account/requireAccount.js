import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen.js';
import { ScreenHeader } from '../ui/ScreenHeader.js';
import { SignInCard } from './components/SignInCard.js';
import { useAccount } from './hooks/useAccount.js';

/**
 * Returns a screen that renders `Component` with the `account` prop. A sign-out leaves the other
 * tabs' stacks open, so that screen then offers to sign in.
 */
export function requireAccount(Component) {
  return function AccountScreen(props) {
    const { t } = useTranslation();
    const account = useAccount();
    if (account) return <Component key={account.uid} account={account} {...props} />;

    return (
      <Screen
        isScrollable
        header={<ScreenHeader title={t('account.signIn')} onBack={props.navigation.goBack} />}
      >
        <SignInCard />
      </Screen>
    );
  };
}
