import { readdir } from 'node:fs/promises';

const FOLDER = new URL('access/', import.meta.url);
const subjects = await Promise.all(
  (await readdir(FOLDER)).map((file) => import(new URL(file, FOLDER))),
);

/** Who may call each route. A rule marked `endsToken` comes after those that need the callers. */
export function accessTable(fixture) {
  const rows = subjects.flatMap((subject) => Object.entries(subject.default(fixture)));
  const rank = ([, { endsToken }]) => (endsToken ? 1 : 0);
  return Object.fromEntries(rows.toSorted((a, b) => rank(a) - rank(b)));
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
  return { api, gym, owner, coach, student, tablet, session: await tablet.train(owner) };
}
