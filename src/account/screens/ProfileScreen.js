import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockedUsersRow } from '../../community/components/profile/BlockedUsersRow.js';
import { CommunityRows } from '../../community/components/profile/CommunityRows.js';
import { ContributionCounts } from '../../community/components/profile/ContributionCounts.js';
import { OfflineMapsRow } from '../../offline/components/OfflineMapsRow.js';
import { RemindersRow } from '../../reminders/components/RemindersRow.js';
import { Button } from '../../ui/Button.js';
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
      {account ? (
        <AccountCard account={account}>
          <ContributionCounts uid={account.uid} />
        </AccountCard>
      ) : (
        <SignInCard />
      )}
      <CommunityRows>
        <OfflineMapsRow />
      </CommunityRows>
      <ListGroup>
        <LanguageRow />
        <RemindersRow />
        <BlockedUsersRow />
        <ListRow
          icon="book-open-outline"
          title={t('community.rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      {account && (
        <View style={layout.row}>
          <SignOutButton style={layout.fill} />
          <Button
            variant="dangerText"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
            style={layout.fill}
          />
        </View>
      )}
    </Screen>
  );
}
