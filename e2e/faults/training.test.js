import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { scriptSet } from '@gym-station/core/simulation';
import { toKg } from '@gym-station/core/units';
import { readTranslations } from '../../server/src/translations.js';
import { request } from '../../tablet/services/api/http.js';
import { createLocale } from '../../tablet/services/locale/createLocale.js';
import { createCoach } from '../../tablet/services/training/createCoach.js';
import { createTraining } from '../../tablet/services/training/createTraining.js';
import { FACTORY_HARDWARE } from '../../tablet/simulator/machine.js';
import { startDemo } from '../support/station.js';
import { adminOf } from './gyms.js';
import { setUpRig } from './rig.js';

const STEP_MS = 20;
const translations = readTranslations();

const server = await startDemo();
after(server.stop);
const [north, ana, diego] = await Promise.all([
  adminOf(server, 'NORTH'),
  server.signIn('ana'),
  server.signIn('diego'),
]);

const planOf = (sets, reps, loadKg = null) => ({
  sets: Array.from({ length: sets }, () => ({ reps, loadKg, restS: 15 })),
});

/**
 * The tablet's real services on a scripted sensor. Its samples move the clock, and no timer fires
 * between them, as when Android has the app in the background.
 */
async function setUpTraining(t) {
  const rig = await setUpRig(t, north);
  const { station, visit, sessions } = rig.tablet;
  const locale = createLocale({ translations, deviceLanguages: () => [], station, visit });
  await station.saveCalibration(FACTORY_HARDWARE);

  let tMs = 0;
  let feed = null;
  const spoken = [];
  const saves = t.mock.method(sessions, 'save');
  t.mock.method(performance, 'now', () => tMs);
  const alerts = {
    tap() {},
    buzz() {},
    say: (words, language) => spoken.push({ words, language }),
  };
  const coach = createCoach({ visit, locale, alerts });
  const sensorLink = {
    getState: () => ({ status: 'connected' }),
    onState: () => () => {},
    onSample(listener) {
      feed = listener;
      return () => (feed = null);
    },
  };
  const services = { sensorLink, station, visit, sessions, locale, coach };
  const training = createTraining({ ...services, newId: randomUUID });
  t.after(visit.end);

  function play({ durationMs, cmAt, kgAt }, pinKg) {
    const { cmPerCount, tareRaw, kgPerRaw } = FACTORY_HARDWARE;
    for (let atMs = 0; atMs < durationMs; atMs += STEP_MS) {
      tMs += STEP_MS;
      feed({ tMs, counts: cmAt(atMs) / cmPerCount, raw: tareRaw + kgAt(atMs, pinKg) / kgPerRaw });
    }
  }
  const wait = (durationMs, pinKg = 20) => play({ durationMs, cmAt: () => 0, kgAt: () => pinKg });

  function lift(reps, pinKg = 20, style = 'clean') {
    wait(1000, pinKg);
    play(scriptSet({ reps, style, rangeCm: 30 }), pinKg);
  }

  /** What the server has, once the tablet has sent all that it will: each owner's sets. */
  async function uploaded() {
    await Promise.all(saves.mock.calls.map(({ result }) => result));
    await rig.tablet.sessions.upload();
    const read = ({ id }) => request(north.connection, 'GET', `/sessions/${id}`);
    const whole = await Promise.all((await rig.uploaded()).map(read));
    const briefly = ({ reps, loadKg }) => `${reps.length} × ${Math.round(loadKg)}`;
    return Object.fromEntries(whole.map(({ userId, sets }) => [userId, sets.map(briefly)]));
  }

  async function start(person, plan) {
    await rig.tablet.admit(person?.token);
    visit.chooseFunction(station.getState().machine.functions[0]);
    training.start(plan);
  }

  const answer = (isYes) => training.answer(training.getState().workout.questions[0].id, isYes);
  const words = () => spoken.map((each) => each.words);
  return { rig, visit, training, coach, start, wait, lift, answer, uploaded, spoken, words };
}

/** Ana's Summary, asking whether the load was the 40 kg that she entered or the 55 measured. */
async function atSummaryWithQuestion(t) {
  const gym = await setUpTraining(t);
  await gym.start(ana, { ...planOf(1, 3, 40), enteredKg: 40 });
  gym.lift(3, 55);
  gym.wait(5000);
  assert.deepEqual(await gym.uploaded(), {});
  return gym;
}

test('a workout with no question is uploaded while its Summary shows, set by set', async (t) => {
  const { start, lift, wait, uploaded } = await setUpTraining(t);
  await start(ana, planOf(2, 3));
  lift(5);
  wait(15_000);
  lift(4, 40, 'drop_set');
  wait(5000);
  assert.deepEqual(await uploaded(), { [ana.user.id]: ['5 × 20', '2 × 40', '2 × 30'] });
});

test('a question holds the upload until it is answered', async (t) => {
  const { answer, uploaded } = await atSummaryWithQuestion(t);
  answer(true);
  assert.deepEqual(await uploaded(), { [ana.user.id]: ['3 × 55'] });
});

test('an unanswered workout goes as it stands when the Summary closes', async (t) => {
  const { visit, uploaded } = await atSummaryWithQuestion(t);
  visit.end();
  assert.deepEqual(await uploaded(), { [ana.user.id]: ['3 × 40'] });
});

test('a workout that waits for an answer outlives a kill', async (t) => {
  const { rig, uploaded } = await atSummaryWithQuestion(t);
  await rig.restart();
  assert.deepEqual(await uploaded(), { [ana.user.id]: ['3 × 40'] });
});

test('each rep is stored soon after its count, with no timer', async (t) => {
  const { rig, start, lift, wait, uploaded } = await setUpTraining(t);
  await start(null, planOf(1, 10));
  lift(2);
  wait(600);
  assert.deepEqual(await uploaded(), {});
  await rig.restart();
  assert.deepEqual(await uploaded(), { null: ['2 × 20'] });
});

test('"Not me" files her sets under her name, and the stranger’s under none', async (t) => {
  const { visit, start, lift, wait, answer, uploaded, words } = await setUpTraining(t);
  await start(ana, planOf(3, 3));
  lift(3);
  wait(90_000);
  lift(2, 70);
  assert.deepEqual(words().slice(-2), ['1. Is that still you, Ana?', '2']);

  answer(false);
  assert.equal(visit.getState().visitor.user, null);
  lift(2, 70);
  visit.end();
  assert.deepEqual(await uploaded(), { [ana.user.id]: ['3 × 20'], null: ['4 × 70'] });
});

test('"Not me" leaves nothing of a workout in which she lifted nothing', async (t) => {
  const { rig, training, start, lift, wait, uploaded } = await setUpTraining(t);
  await start(ana, planOf(3, 10));
  lift(2);
  wait(1000);
  training.notMe();
  wait(1000);
  assert.deepEqual(await uploaded(), {});
  await rig.restart();
  assert.deepEqual(await uploaded(), { null: ['2 × 20'] });
});

test('the coach says each count with its cue, and a cue only once', async (t) => {
  const { start, lift, words } = await setUpTraining(t);
  await start(null, planOf(2, 3));
  lift(2, 20, 'let_go');
  lift(2);
  assert.deepEqual(words(), ['Set 1', "1. Don't let it drop", '2', '3. Rest', '4']);
});

test('the coach speaks a member’s language and unit, and the next person inherits nothing', async (t) => {
  const phone = { serverUrl: server.origin, token: diego.token };
  await request(phone, 'PATCH', '/me', { language: 'pt', weightUnit: 'lb' });
  await request(north.connection, 'PUT', `/gyms/${north.gym.id}/members/diego`, {});
  const { coach, start, lift, spoken } = await setUpTraining(t);
  await start(diego, planOf(1, 8, toKg(95, 'lb')));
  lift(1, toKg(45, 'lb'));
  coach.setMuted(true);
  lift(1, toKg(45, 'lb'));
  await start(null, planOf(1, 1, 42.5));

  assert.deepEqual(spoken, [
    { words: 'Série 1. 8 repetições com 95 libras', language: 'pt-BR' },
    { words: '1. O pino está em 45 libras; o plano pede 95 libras', language: 'pt-BR' },
    { words: 'Set 1. 1 rep at 42.5 kilos', language: 'en' },
  ]);
});
