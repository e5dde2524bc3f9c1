import { randomUUID } from 'node:crypto';
import { sessionOn } from './sessions.js';
import { FUNCTIONS, PASSWORD, uniqueName } from './world.js';

// "Own" is the gym that everything below belongs to. The owner is a student there.
const ACTIVE_HERE = ['owner', 'student', 'coach', 'trainer', 'instructor', 'admin'];
const LAPSED = ['lapsedStudent', 'lapsedCoach', 'lapsedInstructor', 'lapsedAdmin'];
const ELSEWHERE = ['otherStudent', 'otherTrainer', 'otherInstructor', 'otherAdmin'];
const ACCOUNTS = [...ACTIVE_HERE, ...LAPSED, ...ELSEWHERE, 'stranger'];
const TABLETS_HERE = ['tablet', 'neighbourTablet', 'tabletWithWorkoutToken'];
const TABLETS = [...TABLETS_HERE, 'otherTablet'];
const UNKNOWN = ['nobody', 'signedOut', 'revokedTablet', 'workoutTokenAlone'];
export const EVERYONE = [...ACCOUNTS, ...TABLETS, ...UNKNOWN];

const OWN_TABLET = ['tablet', 'tabletWithWorkoutToken'];
const STAFF = ['instructor', 'admin'];
const READERS = ['owner', 'coach', ...STAFF];

const open = (request) => ({ allowed: EVERYONE, request });
/** Callers of the `known` kinds who are not `allowed` get `refusal`. All others get 401. */
const only = (allowed, refusal, known, request) => ({ allowed, refusal, known, request });
const accounts = (request) => only(ACCOUNTS, null, ACCOUNTS, request);
const gymRoute = (allowed, request) => only(allowed, 403, ACCOUNTS, request);
const machineRoute = (request) =>
  only(['admin', ...OWN_TABLET], 404, [...ACCOUNTS, ...TABLETS], request);

/** Each `request` gives a fresh `{ params, body }` that an allowed caller would succeed with. */
export function accessTable({ gym, owner, coach, student, tablet, session }) {
  const { machine } = tablet;
  const inGym = () => ({ params: [gym.id] });
  const onMachine = (body) => () => ({ params: [machine.id], body });
  async function scannedCode() {
    const { id, nonce } = await tablet.showCode();
    return { params: [id], body: { nonce } };
  }

  return {
    'GET /health': open(),
    'GET /openapi.json': open(),
    'GET /confirm': open(),
    'GET /confirm.css': open(),
    'GET /confirm.js': open(),
    'GET /ws': { ...open(), success: 426 },
    'OPTIONS *': { ...open(), success: 204 },
    ...Object.fromEntries(
      ['', '/json', '/yaml', '/static/index.html', '/static/swagger-initializer.js'].map((file) => [
        `GET /docs${file}`,
        open(),
      ]),
    ),
    'GET /docs/static/*': open(() => ({ params: ['swagger-ui.css'] })),

    'POST /users': open(() => ({
      body: { loginId: uniqueName('new'), name: 'New', password: PASSWORD },
    })),
    'POST /auth/login': open(() => ({ body: { id: owner.loginId, password: PASSWORD } })),
    'POST /gyms/lookup': open(() => ({ body: { code: gym.code } })),
    'POST /challenges/:id/preview': open(scannedCode),

    'GET /me': accounts(),
    'GET /me/trainers': accounts(),
    'GET /sessions': accounts(),
    'GET /sessions/changes': accounts(),
    'GET /me/students': only(['coach', 'trainer', 'lapsedCoach', 'otherTrainer'], 403, ACCOUNTS),
    'GET /sessions/:id': only(READERS, 404, ACCOUNTS, () => ({ params: [session.id] })),
    'GET /users/:user/progress': only(READERS, 404, ACCOUNTS, () => ({ params: [owner.id] })),
    'DELETE /sessions/:id': only(['owner'], 404, ACCOUNTS, async () => ({
      params: [(await tablet.train(owner)).id],
    })),

    'GET /gyms/:id/trainers': gymRoute(ACTIVE_HERE, inGym),
    'GET /gyms/:id/usage': gymRoute(STAFF, inGym),
    'GET /gyms/:id/members': gymRoute(['admin'], inGym),
    'GET /gyms/:id/machines': gymRoute(['admin'], inGym),
    'PUT /gyms/:id/members/:user': gymRoute(['admin'], () => ({
      params: [gym.id, student.id],
      body: { role: 'student', active: true },
    })),
    'POST /machines': gymRoute(['admin'], () => ({
      body: { id: randomUUID(), gymId: gym.id, name: 'New', functions: FUNCTIONS },
    })),

    'GET /machines/:id': machineRoute(onMachine()),
    'PUT /machines/:id': machineRoute(
      onMachine({ name: machine.name, functions: machine.functions }),
    ),
    'GET /calibrations/:machineId': machineRoute(onMachine()),
    'PUT /calibrations/:machineId': machineRoute(
      onMachine({
        tareRaw: 0,
        kgPerRaw: 0.01,
        cmPerCount: 0.1,
        direction: 1,
        sensorName: 'DFS-1',
        updatedAt: session.startedAt,
      }),
    ),
    'POST /tablets': only(['admin'], 404, ACCOUNTS, () => ({ body: { machineId: machine.id } })),
    'DELETE /tablets/:id': only(['admin'], 404, ACCOUNTS, async () => ({
      params: [(await gym.newTablet(machine)).id],
    })),

    'POST /challenges': only(OWN_TABLET, 403, TABLETS, () => ({ body: { tabletId: tablet.id } })),
    'GET /challenges/:id': only(OWN_TABLET, 404, TABLETS, async () => ({
      params: [(await tablet.showCode()).id],
    })),
    'POST /challenges/:id/confirm': only(ACTIVE_HERE, 403, ACCOUNTS, scannedCode),
    'POST /sessions': only(TABLETS_HERE, 403, TABLETS, () => ({ body: sessionOn(machine) })),

    ...Object.fromEntries(
      ['PUT', 'DELETE'].map((method) => [
        `${method} /me/trainers/:user`,
        only(
          ACTIVE_HERE.filter((name) => name !== 'coach'),
          404,
          ACCOUNTS,
          () => ({ params: [coach.id] }),
        ),
      ]),
    ),
    'PUT /me/password': accounts(() => ({
      body: { currentPassword: PASSWORD, newPassword: PASSWORD },
    })),
    'POST /auth/logout': { ...accounts(), endsToken: true },
    'DELETE /me': { ...accounts(), endsToken: true },
  };
}

/** Fills a route's pattern, as in `GET /machines/:id`, and gives `[method, path]`. */
export function addressOf(route, params = []) {
  const [method, pattern] = route.split(' ');
  const values = [...params];
  return [method, pattern === '*' ? '/me' : pattern.replace(/:\w+|\*/g, () => values.shift())];
}

/** The people and things that the table speaks of. */
export async function accessFixture(api) {
  const { gym, ana: owner, tablet } = await api.newStation();
  const [student, coach] = [await gym.newMember(), await gym.newMember('trainer')];
  await owner.put(`/me/trainers/${coach.id}`);
  return { gym, owner, coach, student, tablet, session: await tablet.train(owner) };
}
