import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext.js';

/** Keeps the screen on while `isEnabled`. */
export function useScreenAwake(isEnabled) {
  const { keepAwake, errorReporter } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate().catch(errorReporter.report);
    return () => {
      keepAwake.deactivate().catch(errorReporter.report);
    };
  }, [keepAwake, errorReporter, isEnabled]);
}
