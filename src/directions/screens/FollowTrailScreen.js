import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';

import { TrailPlaceholder } from '../../trails/components/TrailPlaceholder.js';
import { useTrail } from '../../trails/hooks/useTrail.js';
import { LocationGate } from '../components/LocationGate.js';
import { TrailGuidance } from '../components/TrailGuidance.js';

/** Route params: `place`, the summary of a trail's place. */
export function FollowTrailScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { place } = route.params;
  const { trail, segments, profile, error, refetch } = useTrail(place.id);

  if (!trail) {
    return <TrailPlaceholder error={error} onRetry={refetch} onBack={navigation.goBack} />;
  }
  return (
    <LocationGate
      title={t('directions.trail.follow')}
      subtitle={getLocalizedName(place, i18n.language)}
    >
      {(liveFix) => (
        <TrailGuidance
          place={place}
          segments={segments}
          profile={profile}
          isLoop={trail.isLoop}
          liveFix={liveFix}
          onEnd={navigation.goBack}
        />
      )}
    </LocationGate>
  );
}
