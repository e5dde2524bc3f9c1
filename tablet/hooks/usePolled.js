import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';

/**
 * The value of `read()`, taken every `everyMs`: for what changes faster than a screen should.
 * It skips a beat that would delay a new rep count.
 */
export function usePolled(read, everyMs) {
  const { training } = useServices();
  const [value, setValue] = useState(read);
  const poll = useEffectEvent(() => training.isCountDue() || setValue(read()));
  useEffect(() => {
    const timer = setInterval(() => poll(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return value;
}
