import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext.js';

/** Returns the time. It advances every minute, on return to the foreground and at `deadlines`. */
export function useNow(deadlines = []) {
  const { clock } = useServices();
  // An object, so that every reading of the clock schedules the next one.
  const [reading, setReading] = useState(() => ({ now: clock.now() }));
  const nextReadingAt = Math.min(
    reading.now + millisecondsInMinute,
    ...deadlines.filter((deadline) => deadline > reading.now),
  );

  useEffect(() => {
    const readClock = () => setReading({ now: clock.now() });
    const timer = setTimeout(readClock, nextReadingAt - clock.now());
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, reading, nextReadingAt]);

  return reading.now;
}
