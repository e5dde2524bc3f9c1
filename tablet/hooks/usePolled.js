import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';

const COUNTDOWN_REFRESH_MS = 100;

/**
 * The value of `read()`, taken every `everyMs`: for what changes faster than a screen should.
 * Drawing it gives way to a new rep count.
 */
export function usePolled(read, everyMs, shouldSkip) {
  const [value, setValue] = useState(read);
  const poll = useEffectEvent(() => shouldSkip?.() || startTransition(() => setValue(read())));
  useEffect(() => {
    const timer = setInterval(() => poll(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return value;
}

/** Counts down to a deadline on the workout's clock. */
export function useTimeLeftMs(deadlineMs) {
  const { training } = useServices();
  return Math.max(0, deadlineMs - usePolled(training.nowMs, COUNTDOWN_REFRESH_MS));
}
