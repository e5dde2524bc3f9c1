import assert from 'node:assert/strict';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { findBrowser, HOW_TO_GET_A_BROWSER } from './findBrowser.js';
import { startDemo } from './station.js';

export const VIEWPORTS = {
  landscape: { width: 1280, height: 800 },
  small: { width: 1024, height: 768 },
  portrait: { width: 800, height: 1280 },
};

export function launchBrowser() {
  const executablePath = findBrowser();
  assert.ok(executablePath, HOW_TO_GET_A_BROWSER);
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/**
 * Opens the demo's tablet in a browser of its own, and closes both after the test `t`.
 * Pass `server` for a second tablet on the same API. With `fakeClock`, time flows as usual and
 * `page.clock.runFor` can hurry it. An error that the page does not catch fails the test.
 */
export async function openTablet(t, options = {}) {
  const { unboxed, drawer = false, fakeClock = true, viewport = VIEWPORTS.landscape } = options;
  const server = options.server ?? (await startDemo({ unboxed }));
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport, locale: options.locale ?? 'en-US' });
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  t.after(async () => {
    await browser.close();
    if (!options.server) await server.stop();
    assert.deepEqual(pageErrors, []);
  });

  if (fakeClock) await page.clock.install();
  await options.beforeLoad?.(page, server);
  await page.goto(`${server.origin}/tablet/${drawer ? '' : '?drawer=off'}`);
  await page.waitForFunction(() => window.simulator);
  return { page, server };
}

/** Fails on anything that axe finds wrong with the page as it stands. */
export async function checkAccessibility(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
  assert.deepEqual(found, []);
}
