import { createSampleConverter } from '@gym-station/core/sensor';
import { createWorkout } from '@gym-station/core/workout';
import { createStore } from '../store.js';
import { historyOn } from '../visit/historyOn.js';
import { createTrace } from './trace.js';

const TICK_MS = 100;
// Android stops timers in the background, and then the samples have to keep the time.
const OVERDUE_TICK_MS = 500;
// On a slow tablet: time for one drawing of the chart, and then for one of the count.
const COUNT_NEAR_MS = { before: 60, after: 25 };

const clock = { nowMs: () => performance.now(), dateMs: () => Date.now() };

/** Runs a workout for whoever is at the machine: feeds it samples and time, and saves it. */
export function createTraining({ sensorLink, station, visit, sessions, locale, coach, newId }) {
  const store = createStore({ workout: null, event: null });
  let current = null;
  let isHandingOver = false;
  let countedAtMs = -Infinity;

  function open({ visitor, machineFunction }) {
    const { gymId, machineId } = station.getState().config;
    const trace = createTrace();
    const workout = createWorkout({
      identity: { id: newId(), gymId, machineId, userId: visitor.user?.id ?? null },
      ownerName: visitor.user?.name,
      machineFunction,
      clock,
      onChange,
      onHandOver,
    });
    const opened = { visitor, machineFunction, workout, trace, close };
    let changedAtMs = null;

    function save(session, options) {
      changedAtMs = null;
      if (session.totalReps > 0) sessions.save(session, opened.visitor.token, options);
    }

    function onChange(snapshot, event) {
      const { session, questions, sets } = snapshot;
      const before = store.getState().workout;
      if (event === 'rep_counted') countedAtMs = clock.nowMs();
      store.setState({ workout: snapshot, event });
      coach.announce(snapshot, event);
      if (session !== before.session) save(session, { isHeld: questions.length > 0 });
      else if (!session && sets !== before.sets) changedAtMs ??= clock.nowMs();
    }

    function onHandOver(ownersSession) {
      if (ownersSession.totalReps === 0) sessions.discard(ownersSession.id);
      save(ownersSession);
      isHandingOver = true;
      visit.continueAnonymously();
      isHandingOver = false;
      opened.visitor = visit.getState().visitor;
      return newId();
    }

    let sampleMs = 0;
    let tickedAtSampleMs = 0;
    function tick() {
      tickedAtSampleMs = sampleMs;
      workout.tick();
      // Saving is the costliest part of a rep, so it waits until the count has been drawn.
      if (changedAtMs !== null && clock.nowMs() - changedAtMs >= TICK_MS) save(workout.progress());
    }

    let calibration = null;
    let convert = null;
    function feed(rawSample) {
      // A calibration fetched during Setup is taken up; once lifting starts, the scale is fixed.
      const latest = station.getState().calibration;
      const isScaleOpen = !convert || workout.getSnapshot().state === 'configured';
      const isNewScale = isScaleOpen && latest?.updatedAt !== calibration?.updatedAt;
      if (isNewScale) {
        calibration = latest;
        convert = latest && createSampleConverter(latest, machineFunction);
      }
      if (!convert) return;

      const sample = convert(isNewScale ? { ...rawSample, afterGap: true } : rawSample);
      workout.push(sample);
      trace.add(sample, workout.positionCm());
      sampleMs = sample.tMs;
      if (sampleMs - tickedAtSampleMs >= OVERDUE_TICK_MS) tick();
    }

    function watchSensor({ status }) {
      if (status !== 'connected') workout.loseSensor();
    }

    const timer = setInterval(tick, TICK_MS);
    const subscriptions = [sensorLink.onSample(feed), sensorLink.onState(watchSensor)];
    store.setState({ workout: workout.getSnapshot(), event: null });
    watchSensor(sensorLink.getState());

    function close() {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      workout.end();
      const { session, questions } = workout.getSnapshot();
      // Nobody is left to answer, so the record goes as it stands.
      if (questions.length > 0) save(session);
      store.setState({ workout: null, event: null });
    }

    return opened;
  }

  visit.subscribe(({ visitor, machineFunction }) => {
    const isSame = current?.visitor === visitor && current?.machineFunction === machineFunction;
    if (isSame || isHandingOver) return;
    current?.close();
    current = visitor && machineFunction ? open({ visitor, machineFunction }) : null;
  });

  function start(plan) {
    if (!current) return;
    visit.keepFunction();
    const { workout, visitor, machineFunction } = current;
    const { weightUnit } = locale.getState().format;
    const { lastSession, records } = historyOn(machineFunction, visitor);
    workout.start(plan, { lastSession, usualRangeCm: records?.usualRangeCm, weightUnit });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    // These change with every sample, so screens read them on their own beat, not from the state.
    nowMs: clock.nowMs,
    workJ: () => current?.workout.workJ() ?? 0,
    isCountNear: () =>
      clock.nowMs() - countedAtMs < COUNT_NEAR_MS.after ||
      current?.workout.isHomeWithin(COUNT_NEAR_MS.before),
    trace: () => current?.trace.points() ?? [],
    tempoPath: () => current?.workout.tempoPath() ?? null,
    usualMarkCm: () => current?.workout.usualMarkCm() ?? null,

    start,
    finishSet: () => current?.workout.finishSet(),
    skipRest: () => current?.workout.skipRest(),
    extendRest: () => current?.workout.extendRest(),
    addSet: () => current?.workout.addSet(),
    enterLoad: (loadKg) => current?.workout.enterLoad(loadKg),
    answer: (questionId, isYes) => current?.workout.answer(questionId, isYes),
    notMe: () => current?.workout.notMe(),
    end: () => current?.workout.end(),
  };
}
