import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { cardStyles } from '../components/cardStyles.js';
import { MODERATION_LIST_NAMES, ModerationList } from '../components/moderation/ModerationList.js';
import { RolesButton } from '../components/moderation/RolesButton.js';

export function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [listName, setListName] = useState('moderationQueue');

  return (
    <Screen
      header={
        <ScreenHeader title={t('moderation.title')} onBack={navigation.goBack}>
          <RolesButton />
        </ScreenHeader>
      }
    >
      <SegmentedControl
        accessibilityLabel={t('moderation.title')}
        options={MODERATION_LIST_NAMES.map((value) => ({
          value,
          label: t(`moderation.${value}.title`),
        }))}
        value={listName}
        onChange={setListName}
        style={cardStyles.tabs}
      />
      <ModerationList key={listName} listName={listName} />
    </Screen>
  );
}
