// Runs workouts through the tablet's real queue and a real server while everything goes wrong,
// and fails if one is lost, doubled or misfiled. Usage: npm run test:faults [-- SEED]
import { mock } from 'node:test';
import { sum } from '@gym-station/core/numbers';
import { http } from '../../tablet/services/api/http.js';
import { startDemo } from '../support/station.js';
import { audit } from './audit.js';
import { liveBadDay } from './badDay.js';
import { adminOf, listSessions } from './gyms.js';

const TABLETS = 8;
const WORKOUTS_PER_TABLET = 130;
const MEMBERS = { NORTH: ['ana', 'diego', 'tomas'], HARBOUR: ['ana', 'bruno'] };
// Stands in for the tablet's 10 s, which would make the run take hours.
const UPLOAD_TIMEOUT_MS = 400;

const seed = process.argv[2] ?? '1';
const faultCounts = {};
let lastMark = 0;

function count(fault) {
  faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
  return fault;
}

const openGyms = (server) =>
  Promise.all(
    Object.entries(MEMBERS).map(async ([code, loginIds]) => ({
      admin: await adminOf(server, code),
      members: await Promise.all(loginIds.map(server.signIn)),
    })),
  );

async function run(server) {
  const gyms = await openGyms(server);
  const days = await Promise.all(
    Array.from({ length: TABLETS }, (_, tablet) =>
      liveBadDay({
        serverUrl: server.origin,
        gyms,
        workoutCount: WORKOUTS_PER_TABLET,
        seed: `${seed}/${tablet}`,
        nextMark: () => 1_000 + ++lastMark,
        count,
      }),
    ),
  );
  const lists = days.flatMap(({ machines }) =>
    [...machines].map(([gym, { id }]) => listSessions(gym.admin.connection, { machineId: id })),
  );
  const workouts = days.flatMap((day) => day.workouts);
  const stuck = sum(days.map((day) => day.stuckCount));
  const unretired = sum(days.map((day) => day.unretiredCount));
  const found = audit(workouts, (await Promise.all(lists)).flat());
  return { workouts, failures: { ...found, stuck, unretired } };
}

mock.timers.enable({ apis: ['Date'], now: Date.now() });
http.interceptors.request.use((call) =>
  call.method === 'post' && call.url === '/sessions'
    ? { ...call, timeout: UPLOAD_TIMEOUT_MS }
    : call,
);

const server = await startDemo();
const { workouts, failures } = await run(server).finally(server.stop);

const listed = (counts) =>
  Object.entries(counts)
    .map(([name, number]) => `${name} ${number}`)
    .join(', ');
const owners = new Set(workouts.map(({ ownerId }) => ownerId).filter(Boolean));
console.log(`${workouts.length} workouts, by ${owners.size} people and anonymously (seed ${seed})`);
console.log(`Faults: ${listed(faultCounts)}`);
console.log(listed(failures));
// The killed launches' retry timers would keep the process alive.
process.exit(Object.values(failures).some(Boolean) ? 1 : 0);
