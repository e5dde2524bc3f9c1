import { clamp } from '@gym-station/core/numbers';
import { useRef } from 'react';
import { useHandleCm } from './useLifter.js';

const PX_PER_CM = 2.2;
const KEY_STEPS_CM = { ArrowUp: 5, ArrowRight: 5, ArrowDown: -5, ArrowLeft: -5 };
const PLATE_KG = 10;
const MOST_PLATES = 5;

/** The load on its guide rods. Drag it, or move it with the arrow keys; let go and it returns. */
export function WeightStack({ lifter, weightKg }) {
  const { travel, holdAt, letGo } = lifter;
  const cm = useHandleCm(lifter);
  const grip = useRef(null);
  const withinTravel = (anyCm) => clamp(anyCm, travel.min, travel.max);
  const plates = Math.min(MOST_PLATES, Math.ceil(weightKg / PLATE_KG));

  function grab({ currentTarget, pointerId, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    grip.current = { clientY, cm };
    holdAt(cm);
  }

  function drag({ clientY }) {
    if (!grip.current) return;
    holdAt(withinTravel(grip.current.cm + (grip.current.clientY - clientY) / PX_PER_CM));
  }

  function release() {
    grip.current = null;
    letGo();
  }

  function nudge(event) {
    if (!(event.key in KEY_STEPS_CM)) return;
    event.preventDefault();
    holdAt(withinTravel(Math.round(cm) + KEY_STEPS_CM[event.key]));
  }

  return (
    <div className="stack">
      <div className="stack-reading" aria-hidden>
        {cm.toFixed(1)} <small>cm</small>
      </div>
      <div className="stack-frame">
        <div
          className="stack-load"
          style={{ transform: `translateY(${(travel.min - withinTravel(cm)) * PX_PER_CM}px)` }}
          role="slider"
          tabIndex={0}
          aria-label="Handle"
          aria-orientation="vertical"
          aria-valuemin={travel.min}
          aria-valuemax={travel.max}
          aria-valuenow={cm}
          aria-valuetext={`${cm} cm`}
          onPointerDown={grab}
          onPointerMove={drag}
          onLostPointerCapture={release}
          onKeyDown={nudge}
        >
          <div className="stack-handle">Drag</div>
          {Array.from({ length: plates }, (_, index) => (
            <div key={index} className="stack-plate" />
          ))}
        </div>
      </div>
    </div>
  );
}
