import { useStore } from '../../hooks/useStore.js';

export function Faults({ simulator }) {
  const { hasPower, hasLoadCell } = useStore(simulator.machine);
  const { bluetooth } = useStore(simulator.radio);
  const { isOnline } = useStore(simulator.network);

  return (
    <>
      <p>Switch something off, even in mid-set.</p>
      <Switch label="Sensor power" isOn={hasPower} onChange={simulator.setPower} />
      <Switch label="Load cell" isOn={hasLoadCell} onChange={simulator.setLoadCell} />
      <Switch label="Network" isOn={isOnline} onChange={simulator.setNetwork} />
      <div className="fault" role="radiogroup" aria-label="Bluetooth">
        Bluetooth
        <div className="segments">
          {['on', 'off', 'denied'].map((choice) => (
            <label key={choice}>
              <input
                type="radio"
                name="bluetooth"
                checked={bluetooth === choice}
                onChange={() => simulator.setBluetooth(choice)}
              />
              {choice}
            </label>
          ))}
        </div>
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
