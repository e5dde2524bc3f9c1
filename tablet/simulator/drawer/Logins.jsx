import { DEMO_SENSOR } from '../radio.js';

export function Logins({ demo }) {
  const facts = {
    'Every password': demo.admin.password,
    'Technician PIN': demo.unboxed ? 'yours to choose' : demo.pin,
    Admin: demo.admin.email,
    'Gym code': demo.gymCode,
    Server: location.origin,
    Sensor: DEMO_SENSOR.name,
  };

  return (
    <>
      <p>Hold the logo down for the PIN pad.</p>
      <dl className="facts">
        {Object.entries(facts).map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </>
  );
}
