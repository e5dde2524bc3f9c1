// The ways in, as a person uses them, and what the tablet has stored afterwards.
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { chooseFunction, lift, press, startWorkout } from './workout.js';

export const qrCode = (page) => page.getByRole('img', { name: /QR/ });

/** Reads the code from the screen's pixels, as a phone's camera would. */
export async function readQr(page) {
  await qrCode(page).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return new URL(jsQR(new Uint8ClampedArray(data), width, height).data);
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
