import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button.js';
import { CoverFan } from '../../ui/CoverFan.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { Text } from '../../ui/Text.js';
import { TownSearch } from './TownSearch.js';

/** Asks where to search: explains the location permission before its prompt, or finds a town. */
export function OriginPrompt({ explore }) {
  const { t } = useTranslation();
  const [isTownPreferred, setIsTownPreferred] = useState(false);
  const { userPosition, chooseTown, choosePosition } = explore;
  const { status, isLocating } = userPosition;

  if (status === 'pending' || (status === 'undetermined' && isLocating)) return <LoadingState />;
  if (status === 'undetermined' && !isTownPreferred) {
    return (
      <EmptyState
        illustration={<CoverFan />}
        title={t('explore.welcome.title')}
        message={t('explore.welcome.message')}
        actionLabel={t('explore.allowLocation')}
        actionIcon="crosshairs-gps"
        onAction={choosePosition}
      >
        <Button
          variant="text"
          label={t('explore.chooseTown')}
          onPress={() => setIsTownPreferred(true)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Text role="heading" variant="section">
        {t('explore.whereToExplore')}
      </Text>
      <TownSearch autoFocus={isTownPreferred} onSelect={chooseTown}>
        <EmptyState
          icon="crosshairs-off"
          title={t('explore.noLocation')}
          message={status === 'unavailable' ? t('explore.noFix') : t('explore.locationOff')}
        >
          <Button
            variant="text"
            label={t('explore.allowLocation')}
            isLoading={isLocating}
            onPress={choosePosition}
          />
        </EmptyState>
      </TownSearch>
    </>
  );
}
