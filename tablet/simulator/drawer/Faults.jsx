import { useStore } from '../../hooks/useStore.js';
import { SENSORS } from '../simulator.js';

const DROPOUT_MS = 500;
const JUMP = { cm: 20, ms: 120 };

export function Faults({ simulator }) {
  const { machine, sensor } = useStore(simulator);
  const { hasPower, hasLoadCell } = useStore(machine);
  const { bluetooth } = useStore(simulator.radio);
  const { isOnline } = useStore(simulator.network);

  return (
    <>
      <p>Switch something off, even in mid-set.</p>
      <Switch label="Sensor power" isOn={hasPower} onChange={simulator.setPower} />
      <Switch label="Load cell" isOn={hasLoadCell} onChange={simulator.setLoadCell} />
      <Switch label="Network" isOn={isOnline} onChange={simulator.setNetwork} />
      <Segments
        label="Bluetooth"
        choices={['on', 'off', 'denied']}
        chosen={bluetooth}
        onChange={simulator.setBluetooth}
      />
      <Segments
        label="Lift on"
        choices={SENSORS.map(({ name }) => name)}
        chosen={sensor.name}
        onChange={simulator.walkTo}
      />
      <div className="fault">
        <button onClick={() => simulator.dropOut(DROPOUT_MS)}>Brief dropout</button>
        <button onClick={() => simulator.glitch(JUMP)}>Position jump</button>
      </div>
    </>
  );
}

function Switch({ label, isOn, onChange }) {
  return (
    <label className="fault">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}

function Segments({ label, choices, chosen, onChange }) {
  return (
    <div className="fault" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {choices.map((choice) => (
          <label key={choice}>
            <input
              type="radio"
              name={label}
              checked={chosen === choice}
              onChange={() => onChange(choice)}
            />
            {choice}
          </label>
        ))}
      </div>
    </div>
  );
}
