// What a person does at the machine, from Login to Summary.
import { scriptSet } from '@gym-station/core/simulation';
import { DEFAULT_PLAN } from '@gym-station/core/workout';
import { REST_S } from '@gym-station/core/limits';

const SETTLE_MS = 1_000;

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
  const { targetSets, targetReps, restS, load } = { ...DEFAULT_PLAN, ...plan };
  await step(page, 'sets', targetSets - DEFAULT_PLAN.targetSets);
  await step(page, 'reps', targetReps - DEFAULT_PLAN.targetReps);
  await step(page, 'rest', (restS - DEFAULT_PLAN.restS) / REST_S.step);
  if (load) await page.getByLabel('Load in kg').fill(load);
  await press(page, 'Start');
  await see(page, `Set 1 of ${targetSets}`);
}

/** Lifts a set on the fake clock, and waits for its last rep to settle. */
export async function lift(page, set) {
  const lifts = { rangeCm: 30, ...set };
  await page.clock.runFor(SETTLE_MS / 2);
  await simulate(page, 'playSet', lifts);
  await page.clock.runFor(scriptSet(lifts).durationMs + SETTLE_MS);
}

/** The number in a labelled figure, such as "Total work". */
export async function readFigure(page, label) {
  const text = await page.getByRole('group', { name: label, exact: true }).innerText();
  return Number.parseFloat(text.replace(label, ''));
}

export async function readSetTable(page) {
  const [, ...rows] = await page.getByRole('row').all();
  return Promise.all(rows.map((row) => row.getByRole('cell').allInnerTexts()));
}

/** From here on only `page.clock.runFor` moves time, for tests that count seconds. */
export async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1_000);
}
