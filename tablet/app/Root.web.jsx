import { useEffect, useState } from 'react';
import { Notice } from '../components/ui/Notice.jsx';
import { startDemo } from '../simulator/startDemo.js';
import { App } from './App.jsx';

const starting = startDemo();

/** The web build is the demo: the real app, beside a simulated machine. */
export function Root() {
  const [started, setStarted] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    starting.then(setStarted, setFailure);
  }, []);

  if (failure)
    return <Notice tone="error" title="The demo could not start" detail={failure.message} />;
  if (!started) return null;
  return <App services={started.services} />;
}
