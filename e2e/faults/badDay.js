import { mock } from 'node:test';
import { createDice } from './dice.js';
import { createDisk } from './disk.js';
import { enrolledIds, revoke, through } from './gyms.js';
import { FAULT_NAMES, startNetwork } from './network.js';
import { sampleSession } from './sampleSession.js';
import { launchTablet } from './tablet.js';

const YEAR_MS = 365 * 24 * 3_600_000;
const CHANCE = {
  fault: 0.35,
  outage: 0.06,
  kill: 0.25,
  clockJump: 0.1,
  move: 0.03,
  revoke: 0.02,
  storageLoss: 0.15,
  question: 0.2,
};

/**
 * One tablet's share of the run: `workoutCount` workouts by several people, with everything going
 * wrong. Resolves with what really happened, which the server's records are then held against.
 */
export async function liveBadDay({ serverUrl, gyms, workoutCount, seed, nextMark, count }) {
  // The network has dice of its own, since the number of its rolls depends on timing.
  const [dice, networkDice] = [createDice(seed), createDice(`${seed}/network`)];
  const network = await startNetwork(serverUrl);
  const disk = createDisk();
  const machines = new Map();
  const workouts = [];
  let tablet, gym;
  let outageLeft = 0;

  // An outage lasts for several workouts, so that people's sessions pile up in one queue.
  network.faultFor = () => {
    if (outageLeft > 0) return count('unreachable');
    return networkDice.happens(CHANCE.fault) ? count(networkDice.pick(FAULT_NAMES)) : 'none';
  };

  async function launch({ mayDie }) {
    tablet = launchTablet(disk);
    const isDoomed = mayDie && dice.happens(CHANCE.kill);
    if (isDoomed) tablet.power.killAfterWrites(dice.below(6));
    await Promise.race([tablet.load(), tablet.power.killed]);
    if (isDoomed) await killAndLaunch();
    else if (gym && !tablet.station.connection()) await moveTo(gym);
  }

  async function killAndLaunch() {
    count('kill');
    tablet.power.kill();
    if (dice.happens(CHANCE.storageLoss)) {
      count('storageLoss');
      disk.plain.clear();
    }
    await launch({ mayDie: true });
  }

  async function moveTo(nextGym) {
    gym = nextGym;
    await tablet.enrol(through(network.url, gym.admin), machines.get(gym));
    machines.set(gym, tablet.station.getState().machine);
  }

  async function lift(workout, repCount, hasQuestion) {
    const { save } = tablet;
    for (let reps = 1; reps <= repCount; reps++) {
      workout.liftedReps = reps;
      await save(sampleSession(workout.identity, { repCount: reps, state: 'active' }));
      workout.savedReps = reps;
    }
    if (hasQuestion) {
      count('hold');
      // The answer changes it, so one sent too early would get its last version refused.
      await save(sampleSession({ ...workout.identity, restS: 90 }, { repCount }), { isHeld: true });
      await tablet.sessions.upload();
    }
    await save(sampleSession(workout.identity, { repCount }));
    await tablet.sessions.upload();
  }

  async function train() {
    const person = dice.pick([null, ...gym.members]);
    await tablet.admit(person?.token);
    // Each workout's total is its own, so that a copy shows even under another id.
    const identity = { ...tablet.identify(dice.below(2)), totalWorkJ: nextMark() };
    const workout = { identity, ownerId: person?.user.id ?? null, liftedReps: 0, savedReps: 0 };
    workouts.push(workout);

    const repCount = 1 + dice.below(6);
    const isDoomed = dice.happens(CHANCE.kill);
    // A workout makes two writes for each rep and up to eight more, so this reaches every one of them.
    if (isDoomed) tablet.power.killAfterWrites(dice.below(2 * repCount + 9));
    const hasQuestion = dice.happens(CHANCE.question);
    await Promise.race([lift(workout, repCount, hasQuestion), tablet.power.killed]);
    if (isDoomed) await killAndLaunch();
  }

  async function meddle() {
    outageLeft = dice.happens(CHANCE.outage) ? 2 + dice.below(8) : Math.max(0, outageLeft - 1);
    if (dice.happens(CHANCE.clockJump)) {
      count('clockJump');
      mock.timers.setTime(Date.UTC(2027, 0) + dice.below(10 * YEAR_MS) - 5 * YEAR_MS);
    }
    if (dice.happens(CHANCE.move)) {
      count('reset');
      await moveTo(dice.pick(gyms));
    } else if (dice.happens(CHANCE.revoke)) {
      count('revocation');
      await revoke(gym.admin, tablet.station.connection().tabletId);
      await tablet.sessions.upload();
      await tablet.station.enrolAgain(through(network.url, gym.admin));
    }
  }

  async function drain() {
    for (let tries = 0; tries < 10 && tablet.sessions.queueLength() > 0; tries++) {
      await tablet.sessions.upload();
    }
  }

  await launch({ mayDie: false });
  await moveTo(dice.pick(gyms));
  while (workouts.length < workoutCount) {
    await meddle();
    await train();
  }

  // The network mends. A workout whose tablet was revoked and then moved needs it back at its gym.
  network.faultFor = () => 'none';
  for (const lastGym of gyms) {
    await moveTo(lastGym);
    await drain();
  }
  tablet.power.kill();
  network.close();
  const listed = await Promise.all(
    [...machines].map(([{ admin }, { id }]) => enrolledIds(admin, id)),
  );
  const unretiredCount = listed.flat().length - 1;
  return { workouts, machines, stuckCount: tablet.sessions.queueLength(), unretiredCount };
}
