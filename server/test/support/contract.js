import assert from 'node:assert/strict';
import { CALLERS } from '../../src/http/callers.js';
import { refusalsOf } from '../../src/http/refusals.js';

/** Notes each error that a route gives and does not document. The result fails if there was one. */
export function watchRefusals(app) {
  const undocumented = new Set();

  app.addHook('preSerialization', async ({ routeOptions: route }, { statusCode }, answer) => {
    if (statusCode >= 400 && route.schema?.operationId) {
      const documented = refusalsOf(route, CALLERS[route.config.caller].badCredentials);
      if (!documented[statusCode]?.[answer.error]) {
        undocumented.add(`${route.method} ${route.url}: ${statusCode} ${answer.error}`);
      }
    }
    return answer;
  });

  return () => assert.deepEqual([...undocumented], [], `Undocumented: ${[...undocumented]}`);
}
