import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { OriginButton } from './OriginButton.js';
import { SearchControls } from './SearchControls.js';
import { SearchResults } from './SearchResults.js';

export function ExploreList({ explore }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);

  function showMap() {
    explore.searchField.close();
    explore.setIsMapShown(true);
  }

  const originButton = (
    <OriginButton
      origin={explore.origin}
      places={explore.results.places}
      onPress={() => inputRef.current.focus()}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('explore.title')} subtitle={originButton}>
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('explore.map')}
            onPress={showMap}
          />
        </ScreenHeader>
      }
    >
      <SearchControls explore={explore} inputRef={inputRef} />
      <SearchResults explore={explore} />
    </Screen>
  );
}
