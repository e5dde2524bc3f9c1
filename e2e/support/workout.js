// What a person does at the machine, from Login to Summary.
import { scriptSet } from '@gym-station/core/simulation';
import { DEFAULT_SETUP } from '@gym-station/core/workout';
import { REST_S } from '@gym-station/core/limits';

const GET_SET_MS = 400;
// A run of reps is over once no lift has followed it for 3 s.
const RUN_ENDS_MS = 3_600;
const TAP_GUARD_MS = 600;
const HURRY_STEP_MS = 200;

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const press = (page, name) => button(page, name).click();

export const see = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).waitFor();

/** Calls one of the simulator's controls. */
export const simulate = (page, control, value) =>
  page.evaluate(([name, argument]) => void window.simulator[name](argument), [control, value]);

export const chooseFunction = (page, name = 'Chest press') =>
  page.getByRole('button', { name }).click();

export async function beginAnonymously(page, functionName) {
  await press(page, 'Anonymous');
  await chooseFunction(page, functionName);
}

async function step(page, name, steps) {
  const stepper = button(page, `${steps > 0 ? 'Increase' : 'Decrease'} ${name}`);
  for (let pressed = 0; pressed < Math.abs(steps); pressed += 1) await stepper.click();
}

/** Fills in Setup, from its defaults, and presses Start. */
export async function startWorkout(page, plan = {}) {
  const { targetSets, targetReps, restS, load, warmUp } = { ...DEFAULT_SETUP, ...plan };
  await step(page, 'sets', targetSets - DEFAULT_SETUP.targetSets);
  await step(page, 'reps', targetReps - DEFAULT_SETUP.targetReps);
  await step(page, 'rest', (restS - DEFAULT_SETUP.restS) / REST_S.step);
  if (load) await page.getByLabel('Load in kg').fill(load);
  if (warmUp) await page.getByRole('switch', { name: 'Warm-up' }).click();
  await press(page, 'Start');
  await see(page, `Set 1 of ${targetSets + (warmUp ? 1 : 0)}`);
}

/** Lets time pass, many times faster than `runFor`. The sensor's frames come in longer bursts. */
export async function hurry(page, ms) {
  for (let leftMs = Math.round(ms); leftMs > 0; leftMs -= HURRY_STEP_MS) {
    await page.clock.fastForward(Math.min(leftMs, HURRY_STEP_MS));
  }
}

/** Lifts reps on the fake clock, at `weightKg` if given, and stays ready to lift more. */
export async function liftAndGoOn(page, { weightKg, ...set }) {
  const lifts = { rangeCm: 30, ...set };
  if (weightKg) await simulate(page, 'setWeightKg', weightKg);
  await hurry(page, GET_SET_MS);
  await simulate(page, 'playSet', lifts);
  await hurry(page, scriptSet(lifts).durationMs);
}

/** Lifts reps, and then leaves the machine still until their run is over. */
export async function lift(page, set) {
  await liftAndGoOn(page, set);
  await hurry(page, RUN_ENDS_MS);
}

export const readCount = async (page) => Number(await page.getByTestId('rep-count').innerText());

export const readChips = async (page) =>
  (await page.getByTestId('chips').innerText()).match(/[\p{L} ]+/gu);

/** The centimetres over each rep's bar. */
export async function readRanges(page) {
  const bars = page.getByRole('list', { name: 'Range of each rep' }).getByRole('listitem');
  return (await bars.allInnerTexts()).map(Number.parseFloat);
}

/** For `beforeLoad`: what the tablet says is then listed in `window.spoken`. */
export const recordSpeech = (page) =>
  page.addInitScript(() => {
    window.spoken = [];
    window.speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });

/** The number in a labelled figure, such as "Total work". */
export async function readFigure(page, label) {
  const text = await page.getByRole('group', { name: label, exact: true }).innerText();
  return Number.parseFloat(text.replace(label, ''));
}

export async function readSetTable(page) {
  const [, ...rows] = await page.getByRole('row').all();
  const withoutIcons = (text) => text.replaceAll(/\p{Private_Use}\n?/gu, '');
  return Promise.all(
    rows.map(async (row) => (await row.getByRole('cell').allInnerTexts()).map(withoutIcons)),
  );
}

/** From here on only the test moves time, so that a slow computer cannot make a pause longer. */
export async function stopClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + 1_000).catch((error) => {
    if (!error.message.includes('to the past')) throw error;
    return stopClock(page);
  });
}

/** Presses a button while the clock is stopped, once it has been on screen long enough. */
export async function tap(page, name) {
  await button(page, name).waitFor();
  await hurry(page, TAP_GUARD_MS);
  await press(page, name);
}

/** The newest workout on the server, once the Summary says `savedText`. */
export async function uploadedWorkout(page, reader, savedText = /^Saved (anonymously|to)/) {
  await page.clock.resume();
  await see(page, savedText);
  const [{ id }] = (await reader.api('GET', '/sessions?limit=1')).items;
  return reader.api('GET', `/sessions/${id}`);
}
