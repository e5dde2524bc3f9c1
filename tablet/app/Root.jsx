import { useEffect, useState } from 'react';
import { StartFailure } from '../components/ui/StartFailure.jsx';
import { createServices } from '../services/createServices.js';
import { reportError } from '../services/native/crashReports';
import { createBleLink } from '../services/sensor/bleLink.js';
import { App } from './App.jsx';

const services = createServices({ sensorLink: createBleLink() });

/** The app on a real tablet. Root.web.jsx is the demo, so no native bundle holds the simulator. */
export function Root() {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (outcome) return;
    services.load().then(
      () => setOutcome({ error: null }),
      (error) => {
        reportError(error);
        setOutcome({ error });
      },
    );
  }, [outcome]);

  if (outcome?.error)
    return (
      <StartFailure
        t={services.locale.getState().t}
        error={outcome.error}
        onRetry={() => setOutcome(null)}
      />
    );
  return outcome && <App services={services} />;
}
