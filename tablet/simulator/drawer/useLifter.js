import { round } from '@gym-station/core/numbers';
import { scriptSet } from '@gym-station/core/simulation';
import { useEffect, useRef, useState } from 'react';
import { useStore } from '../../hooks/useStore.js';
import { glide, oneAfterAnother } from '../motions.js';

const TRAVEL_CM = 60;
const PLAIN_FUNCTION = { startsAt: 'bottom', reversed: false };

/** Works the machine as the chosen function would be worked. Its cm rise as the load rises. */
export function useLifter(simulator, visit) {
  const { startsAt, reversed } =
    useStore(visit, (state) => state.machineFunction) ?? PLAIN_FUNCTION;
  const { handle, setReversed } = useStore(simulator).machine;
  const sign = reversed ? -1 : 1;
  const [playing, setPlaying] = useState(null);
  const latestPlay = useRef(null);

  const getCm = () => round(handle.getCm() * sign, 1) || 0;

  async function playMotion(name, motion) {
    const fromRest = getCm() === 0 ? motion : oneAfterAnother(glide(-getCm()), motion);
    const play = simulator.play(fromRest, { reversed });
    latestPlay.current = play;
    setPlaying(name);
    await play;
    if (latestPlay.current === play) setPlaying(null);
  }

  return {
    playing,
    travel: startsAt === 'top' ? { min: -TRAVEL_CM, max: 0 } : { min: 0, max: TRAVEL_CM },
    getCm,
    holdAt(cm) {
      setReversed(reversed);
      handle.moveTo(cm * sign);
    },
    letGo: () => handle.play(glide(-handle.getCm())),
    playSet: (set) => playMotion(set.style, scriptSet({ ...set, startsAt })),
    playMotion,
  };
}

/** The handle's position, for the one component that draws it at the screen's own rate. */
export function useHandleCm({ getCm }) {
  const [cm, setCm] = useState(getCm);
  useEffect(() => {
    let frame = requestAnimationFrame(function look() {
      setCm(getCm());
      frame = requestAnimationFrame(look);
    });
    return () => cancelAnimationFrame(frame);
  }, [getCm]);
  return cm;
}
