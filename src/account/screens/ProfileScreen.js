import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineMapsRow } from '../../offline/components/OfflineMapsRow.js';
import { RemindersRow } from '../../reminders/components/RemindersRow.js';
import { layout } from '../../ui/layout.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { AccountCard } from '../components/AccountCard.js';
import { LanguageRow } from '../components/LanguageRow.js';
import { SignInCard } from '../components/SignInCard.js';
import { SignOutButton } from '../components/SignOutButton.js';
import { useAccount } from '../hooks/useAccount.js';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('account.profile')} />}>
      {account ? <AccountCard account={account} /> : <SignInCard />}
      <ListGroup>
        <OfflineMapsRow />
      </ListGroup>
      <ListGroup>
        <LanguageRow />
        <RemindersRow />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      {account && (
        <View style={layout.row}>
          <SignOutButton style={layout.fill} />
        </View>
      )}
    </Screen>
  );
}
