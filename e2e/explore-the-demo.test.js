import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet, VIEWPORTS } from './support/browser.js';
import { drawer, flip, setBluetooth } from './support/drawer.js';
import { qrCode } from './support/login.js';
import { chooseFunction, hurry, press, see, stopClock } from './support/workout.js';

const scanAs = (page, name) =>
  drawer(page)
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();

const nameOf = ({ demo }, id) => demo.people.find(({ loginId }) => loginId === id).name;

test('the drawer lies beside the app, or below it in portrait, and folds to a rail', async (t) => {
  const { page, server } = await openTablet(t, { drawer: true });
  await qrCode(page).waitFor();
  for (const name of ['Phone', 'Faults', 'Logins']) {
    await press(page, name);
    await checkAccessibility(page);
  }
  await drawer(page).getByText(server.demo.pin, { exact: true }).waitFor();

  for (const [viewport, start, size] of [
    [VIEWPORTS.landscape, 'x', 'width'],
    [VIEWPORTS.portrait, 'y', 'height'],
  ]) {
    await page.setViewportSize(viewport);
    for (const isOpen of [true, false]) {
      const app = await page.locator('.demo-tablet').boundingBox();
      const panel = await drawer(page).boundingBox();
      assert.equal(app[start] + app[size], panel[start]);
      assert.equal(app[size] + panel[size], viewport[size]);
      assert.equal(panel[size] > 56, isOpen);
      await checkAccessibility(page);
      await press(page, 'Simulator');
    }
  }
});

test("the guide's first minute shows a plan and a record, whole, in any window", async (t) => {
  const { page, server } = await openTablet(t, { drawer: true });
  await scanAs(page, nameOf(server, 'bruno'));
  await drawer(page)
    .getByRole('alert')
    .getByText(/not registered/i)
    .waitFor();

  await scanAs(page, nameOf(server, 'ana'));
  const tablet = page.locator('.demo-tablet');
  await chooseFunction(tablet, 'Seated row');
  await tablet.getByText(nameOf(server, 'tomas')).waitFor();
  await press(page, 'Start');
  await see(page, 'Usual range');

  for (const viewport of [VIEWPORTS.portrait, { width: 1366, height: 650 }, VIEWPORTS.small]) {
    await page.setViewportSize(viewport);
    await page.waitForFunction(() => {
      const [app, last] = ['.demo-tablet', '[aria-label="Energy, estimate"]'].map((selector) =>
        document.querySelector(selector).getBoundingClientRect(),
      );
      return last.right <= app.right && last.bottom <= app.bottom && last.right > 0.8 * app.right;
    });
  }

  await stopClock(page);
  await press(page, 'Whole workout');
  for (const setMs of [24_000, 31_000]) {
    await hurry(page, setMs);
    await press(page, 'Skip');
  }
  await hurry(page, 36_000);
  await page.getByRole('group', { name: 'New record' }).waitFor();
});

test('cutting the network stops requests and sockets, also after a reload', async (t) => {
  const traffic = [];
  const sockets = [];
  function beforeLoad(page) {
    page.on(
      'request',
      (request) => request.url().includes('/tablet/') || traffic.push(request.url()),
    );
    page.on('websocket', (socket) => {
      sockets.push(socket);
      socket.on('framereceived', ({ payload }) => traffic.push(payload));
    });
  }
  const { page } = await openTablet(t, { drawer: true, beforeLoad });
  await qrCode(page).waitFor();
  const socket = sockets[0] ?? (await page.waitForEvent('websocket'));
  await Promise.all([socket.waitForEvent('close'), flip(page, 'Network')]);

  traffic.length = 0;
  await page.clock.runFor(5000);
  await see(page, 'Offline – anonymous only');
  await page.reload();
  await see(page, 'Offline – anonymous only');
  assert.deepEqual(traffic, []);

  await flip(page, 'Network');
  await qrCode(page).waitFor();
});

test("the drawer denies Bluetooth and cuts the sensor's power", async (t) => {
  const { page } = await openTablet(t, { drawer: true });
  await setBluetooth(page, 'denied');
  await page.reload();
  await page.getByRole('button', { name: /settings/i }).waitFor();

  await setBluetooth(page, 'on');
  await see(page, 'Anonymous');
  await flip(page, 'Sensor power');
  await page.clock.runFor(8000);
  await see(page, /retry \d+/i);

  await flip(page, 'Sensor power');
  await see(page, 'Anonymous');
});
