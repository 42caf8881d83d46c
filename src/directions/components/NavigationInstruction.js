import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { TextLink } from '../../ui/TextLink.js';
import { colors } from '../../ui/theme.js';
import { describeRouteError } from '../instructions.js';
import { BearingBanner } from './BearingBanner.js';
import { GuidanceBanner } from './GuidanceBanner.js';
import { ManoeuvreBanner } from './ManoeuvreBanner.js';

/** The banner for the state of a navigation `session`. */
export function NavigationInstruction({ session, pose, destination }) {
  const { t } = useTranslation();
  const { route, progress, error, isRecalculating } = session;

  if (route && !progress.isOffRoute) {
    return <ManoeuvreBanner steps={route.steps} manoeuvre={progress.manoeuvre} />;
  }
  if (!error) {
    const title = isRecalculating ? t('directions.recalculating') : t('directions.offRoute');
    return <GuidanceBanner icon="sync" iconBackground={colors.neutral} title={title} />;
  }
  return (
    <BearingBanner pose={pose} target={destination} lead={t('directions.straightLine')}>
      <Text variant="secondary" style={layout.fill}>
        {describeRouteError(t, error)}
      </Text>
      {isRecalculating ? (
        <ActivityIndicator color={colors.link} accessibilityLabel={t('directions.recalculating')} />
      ) : (
        <TextLink label={t('common.retry')} onPress={() => session.recalculate()} />
      )}
    </BearingBanner>
  );
}
