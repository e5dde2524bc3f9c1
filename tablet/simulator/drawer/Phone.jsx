import { useState } from 'react';
import { Icon } from '../../components/ui/Icon.jsx';
import { useStore } from '../../hooks/useStore.js';
import { scanCode } from '../phone.js';

export function Phone({ people, login }) {
  const qrText = useStore(login, (state) => state.qrText);
  const [isScanning, setScanning] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function scanAs(person) {
    setScanning(true);
    setRefusal(null);
    await scanCode(qrText, person).catch(({ message }) => setRefusal({ person, message }));
    setScanning(false);
  }

  return (
    <>
      <p>{qrText ? 'Scan the code on screen as:' : 'Scans a code when the tablet shows one.'}</p>
      <ul className="people">
        {people.map((person) => (
          <li key={person.loginId}>
            <button disabled={!qrText || isScanning} onClick={() => scanAs(person)}>
              <span>
                {person.name} <code>{person.loginId}</code>
                <small>{person.about}</small>
              </span>
              <Icon name="qr-code" size={18} color="currentColor" />
            </button>
            {qrText && refusal?.person === person && <em role="alert">{refusal.message}</em>}
          </li>
        ))}
      </ul>
    </>
  );
}
