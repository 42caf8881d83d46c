import { getLocalizedName } from '@embellie/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenBackHandler } from '../../navigation/useScreenBackHandler.js';
import { LocationGate } from '../components/LocationGate.js';
import { RouteGuidance } from '../components/RouteGuidance.js';
import { RoutePreview } from '../components/RoutePreview.js';

/** The preview of the routes to a place, then guidance. Route params: `place`, a place summary. */
export function DirectionsScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { place } = route.params;
  const [journey, setJourney] = useState(null);
  useScreenBackHandler(journey !== null, () => setJourney(null));

  return (
    <LocationGate title={t('directions.title')} subtitle={getLocalizedName(place, i18n.language)}>
      {(liveFix) =>
        journey ? (
          <RouteGuidance journey={journey} liveFix={liveFix} onEnd={navigation.goBack} />
        ) : (
          <RoutePreview
            destination={place}
            liveFix={liveFix}
            onStart={setJourney}
            onBack={navigation.goBack}
          />
        )
      }
    </LocationGate>
  );
}
