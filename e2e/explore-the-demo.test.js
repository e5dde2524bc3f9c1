import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet, VIEWPORTS } from './support/browser.js';
import { drawer, flip, setBluetooth } from './support/drawer.js';
import { qrCode, scanQr } from './support/login.js';
import { chooseFunction, press, see, startWorkout } from './support/workout.js';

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

for (const viewport of [VIEWPORTS.small, VIEWPORTS.portrait, { width: 1366, height: 650 }]) {
  test(`a ${viewport.width}×${viewport.height} window shows the whole live screen`, async (t) => {
    const { page, server } = await openTablet(t, { drawer: true, viewport });
    await scanQr(page, await server.signIn('ana'));
    await chooseFunction(page);
    await startWorkout(page);

    const app = await page.locator('.demo-tablet').boundingBox();
    const last = await page.getByRole('group', { name: 'Energy, estimate' }).boundingBox();
    assert.ok(last.x + last.width <= app.width && last.y + last.height <= app.height);
  });
}

test("the drawer's phone logs a member in, and shows why another is refused", async (t) => {
  const { page, server } = await openTablet(t, { drawer: true });
  await scanAs(page, nameOf(server, 'bruno'));
  await drawer(page)
    .getByRole('alert')
    .getByText(/not registered/i)
    .waitFor();

  await scanAs(page, nameOf(server, 'ana'));
  await page.getByRole('button', { name: 'Not me' }).waitFor();
  await page.locator('.demo-tablet').getByText(nameOf(server, 'ana')).first().waitFor();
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
