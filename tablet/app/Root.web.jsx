import { useEffect, useState } from 'react';
import { Notice } from '../components/ui/Notice.jsx';
import { Drawer } from '../simulator/drawer/Drawer.jsx';
import { startDemo } from '../simulator/startDemo.js';
import { App } from './App.jsx';

const starting = startDemo();
const hasDrawer = new URLSearchParams(location.search).get('drawer') !== 'off';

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

  const app = <App services={started.services} />;
  return hasDrawer ? <Drawer {...started}>{app}</Drawer> : app;
}
