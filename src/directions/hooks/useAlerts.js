import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../services/ServicesContext.js';
import { selectIsMuted } from '../guidanceSlice.js';

/**
 * Returns `emitAlert(text, vibration)`, which vibrates (`impact`, `warning` or `success`) and speaks
 * unless the voice is muted. Muting or unmounting interrupts the speech.
 */
export function useAlerts() {
  const { speech, haptics, errorReporter } = useServices();
  const { language } = useTranslation().i18n;
  const isMuted = useSelector(selectIsMuted);

  useEffect(() => {
    if (isMuted) return undefined;
    return () => {
      speech.stop().catch(errorReporter.report);
    };
  }, [speech, errorReporter, isMuted]);

  return function emitAlert(text, vibration) {
    haptics.vibrate(vibration).catch(errorReporter.report);
    if (!isMuted) speech.speak(text, language);
  };
}
