import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused, idsOf } from './support/client.js';
import { planPath } from './support/lifted.js';
import { sessionOn } from './support/sessions.js';

const HOUR_MS = 3_600_000;
const SECRET_NAME = 'Zuleika Vance';
const api = await startApi();
const membersOf = (gym, query) => gym.admin.get(`/gyms/${gym.id}/members?${query}`);

test('a gym that adds a stranger learns their name by no route', async () => {
  const [gym, home] = [await api.newGym(), await api.newStation()];
  const stranger = await home.gym.setMember(await api.newPerson(SECRET_NAME));
  await home.tablet.train(stranger);
  await home.gym.setMember(gym.admin);
  const member = `/gyms/${gym.id}/members/${stranger.loginId}`;

  const added = await gym.admin.put(member, { role: 'trainer', pending: false });
  assert.deepEqual([added.pending, added.name], [true, null]);
  assert.deepEqual(idsOf(await membersOf(gym, 'q=zuleika')), []);

  const attempts = [
    ['PUT', member, {}],
    ['GET', `/gyms/${gym.id}/members`],
    ['GET', `/gyms/${gym.id}/trainers`],
    ['GET', `/sessions?userId=${stranger.id}`],
    ['GET', `/users/${stranger.id}/progress`],
    ['PUT', `/me/trainers/${stranger.id}`],
    ['GET', '/me/trainers'],
    ['DELETE', member],
    ['GET', '/me/trainers'],
    ['GET', '/me/export'],
  ];
  for (const attempt of attempts) {
    const { status, text } = await gym.admin.send(...attempt);
    assert.ok(status < 300 && !text.includes(SECRET_NAME), `${attempt}: ${text}`);
  }
});

test('a trainer who never accepted is not named by their plans, also once removed', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const trainer = await gym.invite(await api.newPerson(SECRET_NAME), { role: 'trainer' });
  await ana.put(`/me/trainers/${trainer.id}`);
  await trainer.put(planPath(ana, tablet.machine), { sets: [{ reps: 8 }] });
  const authorName = async () =>
    (await gym.admin.get(`/users/${ana.id}/plans`)).items[0].author.name;

  assert.equal(await authorName(), null);
  await gym.admin.delete(`/gyms/${gym.id}/members/${trainer.id}`);
  assert.equal(await authorName(), null);
});

test('a pending student’s trainer learns their name when they accept', async () => {
  const [gym, elsewhere] = [await api.newGym(), await api.newGym()];
  const trainer = await elsewhere.setMember(await gym.newMember('trainer'));
  const student = await elsewhere.setMember(await gym.invite(await api.newPerson(SECRET_NAME)));
  await student.put(`/me/trainers/${trainer.id}`);
  const studentName = async () => (await trainer.get('/me/students')).items[0].name;

  assert.equal(await studentName(), null);
  await student.put(`/me/gyms/${gym.id}`);
  assert.equal(await studentName(), SECRET_NAME);
});

test('accepting, or a login on a tablet, shows the gym the name', async () => {
  const { gym, tablet } = await api.newStation();
  for (const accept of [(person) => person.put(`/me/gyms/${gym.id}`), tablet.logIn]) {
    const person = await gym.invite(await api.newPerson(SECRET_NAME));
    assert.deepEqual(idsOf(await membersOf(gym, 'pending=true')), [person.id]);

    await accept(person);
    const [member] = (await membersOf(gym, 'q=zuleika')).items;
    assert.deepEqual([member.id, member.name, member.pending], [person.id, SECRET_NAME, false]);
  }
});

test('a new name is searched where the person has accepted, and nowhere else', async () => {
  const [{ gym, ana }, nosy] = [await api.newStation(), await api.newGym()];
  await nosy.invite(ana);
  await ana.patch('/me', { name: SECRET_NAME });

  assert.deepEqual(idsOf(await membersOf(gym, 'q=vance')), [ana.id]);
  assert.deepEqual(idsOf(await membersOf(gym, 'q=souza')), []);
  assert.deepEqual(idsOf(await membersOf(nosy, 'q=vance')), []);
});

test('a gym cannot count on an admin who is pending or has an end date', async () => {
  const gym = await api.newGym();
  const stranger = await gym.invite(await api.newPerson(), { role: 'admin' });
  await gym.setMember(await api.newPerson(), { role: 'admin', endsOn: '2999-01-01' });
  const own = `/gyms/${gym.id}/members/${gym.admin.id}`;

  const waysOut = [
    ['PUT', own, { role: 'student' }],
    ['PUT', own, { endsOn: '2999-01-01' }],
    ['DELETE', own],
    ['DELETE', `/me/gyms/${gym.id}`],
    ['DELETE', '/me'],
  ];
  for (const way of waysOut) await assertRefused(gym.admin.send(...way), 409, 'last_admin');
  await stranger.delete('/me');
});

test('someone who leaves or is removed keeps their history, and can no longer train', async () => {
  const { gym, tablet } = await api.newStation();
  const leave = (person) => person.delete(`/me/gyms/${gym.id}`);
  const remove = (person) => gym.admin.delete(`/gyms/${gym.id}/members/${person.loginId}`);

  for (const end of [leave, remove]) {
    const ana = await gym.newMember();
    const [earlier, underWay] = [await tablet.train(ana), sessionOn(tablet.machine)];
    const { token } = await tablet.logIn(ana);
    await end(ana);
    await tablet.upload(underWay, token);

    await assertRefused(tablet.tryLogIn(ana), 403, 'not_registered');
    await assertRefused(ana.send('PUT', `/me/gyms/${gym.id}`), 404, 'not_found');
    assert.deepEqual(idsOf(await ana.get('/sessions')), [underWay.id, earlier.id]);
  }
});

test('a membership ends at the gym’s own midnight, and a workout under way is kept', async () => {
  const { gym, ana, tablet } = await api.newStation({ timeZone: 'Asia/Tokyo' });
  const endsOn = new Date(api.context.now() + 48 * HOUR_MS).toISOString().slice(0, 10);
  await gym.setMember(ana, { endsOn });

  api.skipTime(Date.parse(`${endsOn}T23:55:00+09:00`) - api.context.now());
  const { token } = await tablet.logIn(ana);
  api.skipTime(5 * 60_000);

  await assertRefused(tablet.tryLogIn(ana), 403, 'not_registered');
  const [member] = (await membersOf(gym, 'active=false')).items;
  assert.deepEqual([member.id, member.endsOn, member.ended], [ana.id, endsOn, true]);

  const session = sessionOn(tablet.machine);
  await tablet.upload(session, token);
  assert.deepEqual(idsOf(await ana.get('/sessions')), [session.id]);

  // In Honolulu that day has only begun.
  await gym.admin.patch(`/gyms/${gym.id}`, { timeZone: 'Pacific/Honolulu' });
  await tablet.logIn(ana);
  api.skipTime(19 * HOUR_MS);
  await assertRefused(tablet.tryLogIn(ana), 403, 'not_registered');
});
