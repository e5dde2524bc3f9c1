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
  const latestTurn = useRef(null);

  const getCm = () => round(handle.getCm() * sign, 1) || 0;

  function playFromRest(motion) {
    const fromRest = getCm() === 0 ? motion : oneAfterAnother(glide(-getCm()), motion);
    return simulator.play(fromRest, { reversed });
  }

  /** Shows `name` as playing until `play(isCurrent)` ends, or something else takes the handle. */
  async function showPlaying(name, play) {
    const turn = Symbol(name);
    const isCurrent = () => latestTurn.current === turn;
    latestTurn.current = turn;
    setPlaying(name);
    await play(isCurrent);
    if (isCurrent()) setPlaying(null);
  }

  /** Each of `sets` is what `scriptSet` takes, and may move the pin to its `weightKg` first. */
  const playSets = (name, sets, rangeCm) =>
    showPlaying(name, async (isCurrent) => {
      for await (const set of sets) {
        if (!isCurrent()) return;
        if (set.weightKg) simulator.setWeightKg(round(set.weightKg, 2));
        await playFromRest(scriptSet({ ...set, rangeCm, startsAt }));
      }
    });

  function holdAt(cm) {
    setReversed(reversed);
    showPlaying(null, () => handle.moveTo(cm * sign));
  }

  return {
    playing,
    travel: startsAt === 'top' ? { min: -TRAVEL_CM, max: 0 } : { min: 0, max: TRAVEL_CM },
    getCm,
    holdAt,
    letGo: () => showPlaying(null, () => handle.play(glide(-handle.getCm()))),
    playSets,
    playMotion: (name, motion) => showPlaying(name, () => playFromRest(motion)),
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
