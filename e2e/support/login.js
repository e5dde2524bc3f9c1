// The ways in, as a person uses them, and what the tablet has stored afterwards.
import assert from 'node:assert/strict';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { chooseFunction, lift, press, startWorkout } from './workout.js';

/** For `beforeLoad`: with one function, Setup follows a login directly. Gives the machine. */
export async function keepOneFunction(page, server) {
  const admin = await server.signIn('admin');
  const path = `/machines/${server.demo.machineId}`;
  const { name, functions } = await admin.api('GET', path);
  return admin.api('PUT', path, { name, functions: functions.slice(0, 1) });
}

export const qrCode = (page) => page.getByRole('img', { name: /QR/ });

/** Reads the code from the screen's pixels as a phone's camera would, which takes several looks. */
export async function readQr(page, looksLeft = 5) {
  await qrCode(page).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  assert.ok(code || looksLeft > 1, 'The QR code cannot be read.');
  return code ? new URL(code.data) : readQr(page, looksLeft - 1);
}

export async function untilNewCode(page, cause) {
  const drawing = await qrCode(page).innerHTML();
  await cause();
  await page.waitForFunction((old) => !document.body.innerHTML.includes(old), drawing);
}

/** Confirms a code that was read, from the user app of a signed-in `person`. */
export function confirmQr(code, person) {
  const { challenge, nonce } = Object.fromEntries(new URLSearchParams(code.hash.slice(1)));
  return person.api('POST', `/challenges/${challenge}/confirm`, { nonce });
}

export const scanQr = async (page, person) => confirmQr(await readQr(page), person);

export const idField = (page) => page.getByLabel('ID or email');

export const passwordField = (page) => page.getByLabel('Password', { exact: true });

export async function logIn(page, id, password = 'lift-heavy') {
  await idField(page).fill(id);
  await passwordField(page).fill(password);
  await press(page, 'Log in');
}

/** From Function select to Summary, with one set of two reps. */
export async function trainBriefly(page, functionName) {
  await chooseFunction(page, functionName);
  await startWorkout(page, { targetSets: 1, targetReps: 2 });
  await lift(page, { reps: 2 });
}

/** The sessions in the tablet's own storage. */
export const storedSessions = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('session.'))
      .map((key) => JSON.parse(localStorage.getItem(key)).value.session),
  );

/** Opens an address on a phone: a small screen, with its own storage, network and clock. */
export async function openOnPhone(browser, url, options) {
  const phone = await browser.newPage({ viewport: { width: 360, height: 640 }, ...options });
  await phone.goto(String(url));
  return phone;
}

/** Fills in a phone's form by its labels, and presses `action`. */
export async function submit(phone, fields, action) {
  for (const [label, text] of Object.entries(fields)) {
    await phone.getByLabel(label, { exact: true }).fill(text);
  }
  await press(phone, action);
}

export const logInOnPhone = (phone, id, password = 'lift-heavy') =>
  submit(phone, { 'Login ID or email': id, Password: password }, 'Log in on this machine');

export const seeHeading = (page, name) => page.getByRole('heading', { name }).waitFor();
