import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { allPages, assertRefused, countStatuses, idsOf, times } from './support/client.js';

const api = await startApi();
const setMember = (by, gym, user, body) => by.send('PUT', `/gyms/${gym.id}/members/${user}`, body);

test('a gym is found by its code as people type it', async () => {
  const { id, code } = await api.newGym();
  const lookUp = (typed) => api.anyone.send('POST', '/gyms/lookup', { code: typed });

  const { body } = await lookUp(` ${code.toLowerCase()} `);
  assert.deepEqual(body, {
    id,
    code,
    name: 'Northside Strength',
    timeZone: 'UTC',
    language: 'en',
    weightUnit: 'kg',
  });
  await assertRefused(lookUp('nowhere'), 404, 'not_found');
});

test('an admin changes a gym, and its days follow the new time zone', async () => {
  const { gym, ana, tablet } = await api.newStation();
  await tablet.train(ana, { startedAt: '2025-03-31T18:00:00Z', endedAt: '2025-03-31T18:05:00Z' });
  const change = (body) => gym.admin.send('PATCH', `/gyms/${gym.id}`, body);
  await assertRefused(
    change({ name: 'Lost', timeZone: 'Mars/Base' }),
    400,
    'invalid_request',
    'timeZone',
  );

  await change({ name: ' Norte ', language: 'pt', weightUnit: 'lb' });
  const { body } = await change({ timeZone: 'asia/tokyo' });
  const { id, code } = gym;
  assert.deepEqual(body, {
    id,
    code,
    name: 'Norte',
    timeZone: 'Asia/Tokyo',
    language: 'pt',
    weightUnit: 'lb',
  });

  const { byDay } = await gym.admin.get(`/gyms/${id}/usage`);
  assert.deepEqual(
    byDay.map(({ day, sessions }) => [day, sessions]),
    [['2025-04-01', 1]],
  );
});

test('a time zone keeps its present name', async () => {
  const { id, admin } = await api.newGym();
  for (const timeZone of ['Asia/Kolkata', 'Europe/Kyiv', 'America/Argentina/Buenos_Aires', 'UTC']) {
    assert.equal((await admin.patch(`/gyms/${id}`, { timeZone })).timeZone, timeZone);
  }
});

test('an admin adds a member by login ID, and never by email', async () => {
  const [gym, ana] = [await api.newGym(), await api.newPerson()];
  await assertRefused(setMember(gym.admin, gym, ana.email, {}), 404, 'not_found');

  const { body } = await setMember(gym.admin, gym, ana.loginId.toUpperCase(), { role: 'trainer' });
  assert.deepEqual([body.userId, body.role, body.active], [ana.id, 'trainer', true]);

  const lapsed = await setMember(gym.admin, gym, ana.id, { active: false });
  assert.deepEqual([lapsed.body.role, lapsed.body.active], ['trainer', false]);
});

test('members are listed newest first, in pages', async () => {
  const gym = await api.newGym();
  const joined = [gym.admin];
  for (const role of ['student', 'trainer', 'student', 'instructor']) {
    joined.unshift(await gym.newMember(role));
  }
  const pages = await allPages(gym.admin, `/gyms/${gym.id}/members?limit=2`);

  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [2, 2, 1],
  );
  assert.deepEqual(pages.flatMap(idsOf), idsOf({ items: joined }));
  assert.deepEqual(idsOf(await joined[1].get(`/gyms/${gym.id}/trainers`)), [joined[2].id]);
});

test('a tablet lets in any active member of its own gym, and nobody else', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const { ana: outsider } = await api.newStation();

  for (const role of ['student', 'trainer', 'instructor', 'admin']) {
    assert.equal((await tablet.logIn(await gym.setMember(ana, { role }))).user.id, ana.id);
  }
  await assertRefused(tablet.tryLogIn(outsider), 403, 'not_registered');
  await assertRefused(tablet.tryLogIn(outsider, 'a guess'), 401, 'invalid_credentials');
  await gym.setMember(ana, { active: false });
  await assertRefused(tablet.tryLogIn(ana), 403, 'not_registered');
});

test('the last admin can neither step down, lapse nor delete their account', async () => {
  const gym = await api.newGym();
  const { admin } = gym;
  await assertRefused(setMember(admin, gym, admin.id, { role: 'student' }), 409, 'last_admin');
  await assertRefused(setMember(admin, gym, admin.id, { active: false }), 409, 'last_admin');
  await assertRefused(admin.send('DELETE', '/me'), 409, 'last_admin');

  await gym.newMember('admin');
  await admin.delete('/me');
});

test('when all admins leave at once, one stays', async () => {
  const gym = await api.newGym();
  const admins = [gym.admin, ...(await times(5, () => gym.newMember('admin')))];
  const answers = await Promise.all(
    admins.map((admin, n) =>
      n % 2 ? admin.send('DELETE', '/me') : setMember(admin, gym, admin.id, { active: false }),
    ),
  );
  const { 200: lapsed = 0, 204: deleted = 0, 409: refused } = countStatuses(answers);
  assert.deepEqual([lapsed + deleted, refused], [5, 1]);
});
