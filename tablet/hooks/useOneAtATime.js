import { useRef } from 'react';

/** `action`, which does nothing while the promise that it last returned is pending. */
export function useOneAtATime(action) {
  const isUnderWay = useRef(false);
  return (...args) => {
    if (isUnderWay.current) return undefined;
    const result = action?.(...args);
    if (!result?.then) return result;
    isUnderWay.current = true;
    return result.finally(() => (isUnderWay.current = false));
  };
}
