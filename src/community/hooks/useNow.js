import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext.js';
import { useForegroundEffect } from '../../services/useForegroundEffect.js';

/** Returns the time. It advances every minute, on return to the foreground and at `deadlines`. */
export function useNow(deadlines = []) {
  const { clock } = useServices();
  // An object, so that every reading of the clock schedules the next one.
  const [reading, setReading] = useState(() => ({ now: clock.now() }));
  const nextReadingAt = Math.min(
    reading.now + millisecondsInMinute,
    ...deadlines.filter((deadline) => deadline > reading.now),
  );

  useForegroundEffect(() => setReading({ now: clock.now() }));

  useEffect(() => {
    const timer = setTimeout(() => setReading({ now: clock.now() }), nextReadingAt - clock.now());
    return () => clearTimeout(timer);
  }, [clock, reading, nextReadingAt]);

  return reading.now;
}
