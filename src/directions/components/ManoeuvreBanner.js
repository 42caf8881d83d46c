import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Icon } from '../../ui/Icon.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { describeFollowingStep, describeStep } from '../instructions.js';
import { GuidanceBanner } from './GuidanceBanner.js';

/** The next manoeuvre, over a "Then" chip with the one after it. */
export function ManoeuvreBanner({ steps, manoeuvre: { stepIndex, distanceM } }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { icon, action, lead, streetName } = describeStep(t, steps[stepIndex]);
  const following = describeFollowingStep(t, { steps, stepIndex, formatLength });

  return (
    <GuidanceBanner
      icon={icon}
      headline={formatLength(distanceM)}
      lead={lead}
      title={streetName ?? action}
    >
      {following && (
        <>
          <Text variant="secondary">{t('directions.then')}</Text>
          <Icon name={following.icon} size={18} />
          <Text variant="label" numberOfLines={2} style={layout.fill}>
            {following.text}
          </Text>
        </>
      )}
    </GuidanceBanner>
  );
}
