import { createSampleConverter } from '@gym-station/core/sensor';
import { createWorkout } from '@gym-station/core/workout';
import { createStore } from '../store.js';
import { createHeadStart } from './headStart.js';
import { createTrace } from './trace.js';

const TICK_MS = 100;
const SAVED_ON = new Set(['rep_counted', 'rep_settled']);

const clock = { nowMs: () => performance.now(), dateMs: () => Date.now() };

/** Runs a workout for whoever is at the machine: feeds it samples and time, and saves it. */
export function createTraining({ sensorLink, station, visit, sessions, coach, newId }) {
  const store = createStore({ workout: null, repCount: 0 });
  const headStart = createHeadStart(clock.nowMs);
  let current = null;

  function open({ visitor, machineFunction }) {
    const { config } = station.getState();
    const trace = createTrace();
    const workout = createWorkout({
      identity: {
        id: newId(),
        gymId: config.gymId,
        machineId: config.machineId,
        userId: visitor.user?.id ?? null,
      },
      machineFunction,
      clock,
      onChange(snapshot, event) {
        store.setState({ repCount: snapshot.sets.at(-1)?.reps.length ?? 0 });
        if (event === 'rep_counted') headStart.begin();
        headStart.after(() => publish(snapshot, event));
      },
    });

    function publish(snapshot, event) {
      store.setState({ workout: snapshot });
      coach.announce(snapshot, event);
      if (event === 'ended' && snapshot.session.totalReps > 0) {
        sessions.save(snapshot.session, visitor.token);
      } else if (SAVED_ON.has(event)) sessions.save(workout.progress(), visitor.token);
    }

    let calibration = null;
    let convert = null;
    function feed(rawSample) {
      // A calibration fetched during Setup is taken up; once lifting starts, the scale is fixed.
      const latest = station.getState().calibration;
      const isScaleOpen = !convert || workout.getSnapshot().state === 'configured';
      const isNewScale = isScaleOpen && !isSame(latest, calibration);
      if (isNewScale) {
        calibration = latest;
        convert = latest && createSampleConverter(latest, machineFunction);
      }
      if (!convert) return;
      const sample = convert(isNewScale ? { ...rawSample, afterGap: true } : rawSample);
      trace.add(sample);
      workout.push(sample);
      headStart.catchUp();
    }

    function tick() {
      workout.tick();
      headStart.catchUp();
    }

    function watchSensor({ status }) {
      if (status !== 'connected') workout.loseSensor();
    }

    const timer = setInterval(tick, TICK_MS);
    const subscriptions = [sensorLink.onSample(feed), sensorLink.onState(watchSensor)];
    store.setState({ workout: workout.getSnapshot() });
    watchSensor(sensorLink.getState());

    function close() {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      workout.end();
      headStart.cancel();
      store.setState({ workout: null, repCount: 0 });
    }

    return { visitor, machineFunction, workout, trace, close };
  }

  visit.subscribe(({ visitor, machineFunction }) => {
    if (current?.visitor === visitor && current?.machineFunction === machineFunction) return;
    current?.close();
    current = visitor && machineFunction ? open({ visitor, machineFunction }) : null;
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    // These change with every sample, so screens read them on their own beat, not from the state.
    nowMs: clock.nowMs,
    isCountDue: headStart.isOn,
    workJ: () => current?.workout.workJ() ?? 0,
    trace: () => current?.trace.points() ?? [],

    start: (plan) => current?.workout.start(plan),
    finishSet: () => current?.workout.finishSet(),
    skipRest: () => current?.workout.skipRest(),
    changeLoad: (loadKg) => current?.workout.changeLoad(loadKg),
    end: () => current?.workout.end(),
  };
}

const isSame = (a, b) => a?.updatedAt === b?.updatedAt;
