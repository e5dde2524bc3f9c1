// Builds the tablet app for the browser, where the demo and the browser tests run it.
import { readdirSync, renameSync, rmSync } from 'node:fs';
import { whenStale } from './fingerprint.js';
import { runOrExit } from './run.js';

const NOT_SOURCE = /^(\.|dist|node_modules$|test$|android$|ios$)/;
const tabletSources = readdirSync('tablet')
  .filter((name) => !NOT_SOURCE.test(name))
  .map((name) => `tablet/${name}`);
const inputs = ['package-lock.json', 'core/src', 'locales', ...tabletSources];

whenStale({ inputs, stampFile: 'tablet/dist/.built' }, () => {
  // Built aside, so that a failed build leaves a running demo its app.
  runOrExit('npx expo export --platform web --output-dir dist-next', {
    cwd: 'tablet',
    env: { GYM_STATION_WEB_PATH: '/tablet' },
  });
  rmSync('tablet/dist', { recursive: true, force: true });
  renameSync('tablet/dist-next', 'tablet/dist');
});
