import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { ExploreList } from '../components/ExploreList.js';
import { ExploreMap } from '../components/ExploreMap.js';
import { OriginPrompt } from '../components/OriginPrompt.js';
import { useExplore } from '../hooks/useExplore.js';

export function ExploreScreen() {
  const { t } = useTranslation();
  const explore = useExplore();

  if (!explore.origin) {
    return (
      <Screen isScrollable header={<ScreenHeader title={t('explore.title')} />}>
        <OriginPrompt explore={explore} />
      </Screen>
    );
  }
  return explore.isMapShown ? <ExploreMap explore={explore} /> : <ExploreList explore={explore} />;
}
