import { computeBearing, computeDistanceM } from '@embellie/domain/geo';
import { sumDistanceM } from '@embellie/domain/routing/sections';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Banner } from '../../ui/Banner.js';
import { IconText } from '../../ui/IconText.js';
import { TextLink } from '../../ui/TextLink.js';
import { colors } from '../../ui/theme.js';
import { describeBearing, describeRouteError } from '../instructions.js';

/** Returns the legs that follow the last one in the route's own travel mode. */
function listFinalLegs({ legs, travelMode }) {
  return legs.slice(legs.findLastIndex(({ type }) => type === travelMode) + 1);
}

/** Says why a `result` of `useRoute` has no route, or that its route stops short of the place. */
export function RouteNotice({ result: { route, error, refetch }, origin, destination }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();

  if (error) {
    const canRetry = error.code !== 'not-found';
    return (
      <Banner
        icon="compass-outline"
        iconColor={colors.link}
        title={t('directions.straightLineSummary', {
          distance: formatLength(computeDistanceM(origin, destination)),
          compass: describeBearing(t, computeBearing(origin, destination)),
        })}
        message={describeRouteError(t, error)}
        action={canRetry && <TextLink label={t('common.retry')} onPress={() => refetch()} />}
      />
    );
  }

  const finalLegs = route ? listFinalLegs(route) : [];
  if (finalLegs.length === 0) return null;
  const lastLegType = finalLegs.at(-1).type;
  return (
    <IconText icon="walk">
      {t(`directions.finalLeg.${lastLegType}`, { distance: formatLength(sumDistanceM(finalLegs)) })}
    </IconText>
  );
}
