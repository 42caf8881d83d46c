import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { cardStyles } from '../components/cardStyles.js';
import { OWN_LIST_NAMES, OwnItemList } from '../components/contributions/OwnItemList.js';
import { useOwnList } from '../hooks/useOwnList.js';
import { useSubmissionDecisions } from '../hooks/useSubmissionDecisions.js';
import { decisionsSeen } from '../store/contributorSlice.js';

export function MyContributionsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [listName, setListName] = useState(OWN_LIST_NAMES[0]);
  const { decisionKeys, unseenCount } = useSubmissionDecisions(useOwnList('ownSubmissions').items);

  useEffect(() => {
    if (unseenCount === 0) return;
    dispatch(decisionsSeen(decisionKeys));
    // A place that has just been published belongs in Explore's results.
    dispatch(api.util.invalidateTags(['Place']));
  }, [unseenCount, decisionKeys, dispatch]);

  return (
    <Screen header={<ScreenHeader title={t('contributions.title')} onBack={navigation.goBack} />}>
      <SegmentedControl
        accessibilityLabel={t('contributions.title')}
        options={OWN_LIST_NAMES.map((value) => ({
          value,
          label: t(`contributions.${value}.title`),
        }))}
        value={listName}
        onChange={setListName}
        style={cardStyles.tabs}
      />
      <OwnItemList key={listName} listName={listName} />
    </Screen>
  );
}
