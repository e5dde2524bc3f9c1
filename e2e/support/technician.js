// What an installer does at the machine: onboarding, the PIN and calibration.
import { READING_MS } from '@gym-station/core/calibration';
import { button, hurry, press, see, simulate, stopClock } from './workout.js';

const HOLD_LOGO_MS = 1_200;
const HANDLE_ARRIVES_MS = 1_000;

export const type = (scope, label, text) => scope.getByLabel(label, { exact: true }).fill(text);

export const choose = (scope, name) => scope.getByRole('radio', { name }).click();

/** Taps a button, and the same spot again as soon as `outcome` shows, with no time in between. */
export async function tapTwice(page, name, outcome) {
  await button(page, name).hover();
  await stopClock(page);
  await press(page, name);
  await see(page, outcome);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

export async function pressGoTwice(page) {
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
}

export async function typeAdmin(page, { email, password }) {
  await type(page, 'Admin email', email);
  await type(page, 'Admin password', password);
}

export async function typeNewPin(page, pin) {
  await type(page, 'New PIN', pin);
  await type(page, 'Repeat the PIN', pin);
}

export async function signInToGym(page, { gymCode, admin }) {
  await type(page, 'Gym code', gymCode);
  await typeAdmin(page, admin);
  await press(page, 'Next');
}

/** Onboards as far as the Finish button: a `machine` with one `exercise`, or an existing one. */
export async function fillInOnboarding(page, demo, { machine, exercise }) {
  await signInToGym(page, demo);
  if (exercise) {
    await type(page, 'Name of a new machine', machine);
    await press(page, 'Next');
    await type(page, 'Function name', exercise.name);
    await choose(page, exercise.muscleGroup);
  } else {
    await choose(page, machine);
  }
  await press(page, 'Next');
  await typeNewPin(page, demo.pin);
  await press(page, 'Next');
  await choose(page, 'DFS-7A21');
}

export async function onboard(page, demo, plan) {
  await fillInOnboarding(page, demo, plan);
  await press(page, 'Finish');
  await see(page, 'The tablet is enrolled');
}

/** `pass` lets time go by: on the fake clock, unless the page runs in real time. */
export async function holdLogo(page, pass = (ms) => page.clock.runFor(ms)) {
  await page.getByRole('button', { name: 'hold for the technician PIN' }).hover();
  await page.mouse.down();
  await pass(HOLD_LOGO_MS);
  await page.mouse.up();
  await see(page, 'Technician PIN');
}

export async function enterPin(page, pin) {
  await type(page, 'PIN', pin);
  await press(page, 'Unlock');
}

export async function openAdmin(page, { pin }) {
  // Splash gives way to Login by itself, which would end a hold that had begun on it.
  await see(page, 'Anonymous');
  await holdLogo(page);
  await enterPin(page, pin);
  await see(page, 'Admin menu');
}

/** Sets the machine's weight or position, and lets it come to rest. */
export async function setMachine(page, control, value) {
  await simulate(page, control, value);
  await hurry(page, HANDLE_ARRIVES_MS);
}

/** Presses one of calibration's buttons, and hurries through its reading. */
export async function read(page, name) {
  await press(page, name);
  await hurry(page, READING_MS);
}

/** Takes calibration's readings with 22.5 kg and 40.5 cm, and stops at the check. */
export async function takeReadings(page, weight = { typed: '22,5', kg: 22.5 }) {
  await see(page, 'Connected');
  await setMachine(page, 'setWeightKg', 0);
  await read(page, 'Read the tare');
  await type(page, 'Known weight', weight.typed);
  await setMachine(page, 'setWeightKg', weight.kg);
  await read(page, 'Read the weight');
  await read(page, 'Mark the start');
  await type(page, 'Distance lifted', ' 40.5 ');
  await setMachine(page, 'moveTo', 40.5);
  await read(page, 'Read the distance');
  await see(page, 'Check and save');
}

/** The gym's machines, as its admin's own app lists them. */
export async function listMachines(server) {
  const admin = await server.signIn('admin');
  const gym = await server.api('POST', '/gyms/lookup', { body: { code: server.demo.gymCode } });
  return (await admin.api('GET', `/gyms/${gym.id}/machines`)).items;
}

export const findMachine = async (server, id = server.demo.machineId) =>
  (await server.signIn('admin')).api('GET', `/machines/${id}`);

/** Sets the demo gym's name, language or weight unit. */
export async function changeGym(server, settings) {
  const { gymId } = await findMachine(server);
  await (await server.signIn('admin')).api('PATCH', `/gyms/${gymId}`, settings);
}

export async function revokeTablets(server) {
  const admin = await server.signIn('admin');
  const tablets = (await listMachines(server)).flatMap((machine) => machine.tablets);
  for (const { id } of tablets) await admin.api('DELETE', `/tablets/${id}`);
}
