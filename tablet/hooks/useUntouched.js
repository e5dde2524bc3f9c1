import { useContext, useEffect, useEffectEvent } from 'react';
import { TouchContext } from '../context/TouchContext.jsx';

/** Calls `onUntouched` once nobody has touched or typed for `afterMs`. */
export function useUntouched(afterMs, onUntouched) {
  const touches = useContext(TouchContext);
  const timeOut = useEffectEvent(onUntouched);

  useEffect(() => {
    let timer;
    function restart() {
      clearTimeout(timer);
      timer = setTimeout(() => timeOut(), afterMs);
    }
    restart();
    const unsubscribe = touches.subscribe(restart);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [touches, afterMs]);
}
