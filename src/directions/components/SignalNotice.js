import { isPreciseFix } from '@embellie/domain/guidance/matching';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext.js';
import { Banner } from '../../ui/Banner.js';

/** Warns when the position of `useLiveFix` has stopped or is too imprecise to guide by. */
export function SignalNotice({ liveFix: { fix, isInterrupted } }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  if (!isInterrupted && isPreciseFix(fix)) return null;
  const cause = isInterrupted ? 'interrupted' : 'imprecise';

  return (
    <Banner
      tone="warning"
      icon="crosshairs-question"
      title={t(`directions.signal.${cause}.title`)}
      message={t(`directions.signal.${cause}.message`)}
      onPress={() => linking.openSettings()}
    />
  );
}
