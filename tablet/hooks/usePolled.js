import { useEffect, useEffectEvent, useState } from 'react';

/** The value of `read()`, taken every `everyMs`: for what changes faster than a screen should. */
export function usePolled(read, everyMs) {
  const [value, setValue] = useState(read);
  const poll = useEffectEvent(() => setValue(read()));
  useEffect(() => {
    const timer = setInterval(() => poll(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return value;
}
