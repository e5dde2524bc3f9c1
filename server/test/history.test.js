import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { allPages, assertRefused, idsOf } from './support/client.js';

const api = await startApi();
const onDay = (day) => ({ startedAt: `2025-03-${String(day).padStart(2, '0')}T12:00:00Z` });

test('pages run newest first through own, coached and staff sessions, each once', async () => {
  const north = await api.newStation();
  const harbour = await api.newStation();
  const reader = await north.gym.newMember('instructor');
  await harbour.gym.setMember(reader, { role: 'trainer' });
  await harbour.ana.put(`/me/trainers/${reader.id}`);

  const sources = [
    [north.tablet, reader],
    [north.tablet, null],
    [harbour.tablet, harbour.ana],
    [harbour.tablet, reader],
  ];
  const oldestFirst = [];
  for (let n = 0; n < 14; n += 1) {
    const [tablet, person] = sources[n % sources.length];
    // Sessions that began at the same instant straddle the pages' edges.
    oldestFirst.push((await tablet.train(person, onDay(1 + Math.floor(n / 3)))).id);
    await harbour.tablet.train(null, onDay(1 + n));
  }

  for (const limit of [1, 4, 14]) {
    const pages = await allPages(reader, `/sessions?limit=${limit}`);
    assert.deepEqual(pages.flatMap(idsOf), oldestFirst.toReversed());
    assert.equal(pages.length, Math.ceil(14 / limit));
  }
});

test('each filter narrows the list', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const other = await api.newStation();
  await other.gym.setMember(ana, {});
  await other.gym.setMember(gym.admin, { role: 'instructor' });
  const [, row] = tablet.machine.functions;

  const press = await tablet.train(ana, onDay(1));
  const back = await tablet.train(ana, { ...onDay(2), functionId: row.id, muscleGroup: 'back' });
  const anonymous = await (await gym.newTablet()).train(null, onDay(3));
  const away = await other.tablet.train(ana, onDay(4));

  const expected = {
    [`userId=${ana.id}`]: [away, back, press],
    [`userId=${ana.loginId}&gymId=${gym.id}`]: [back, press],
    'userId=nobody': [],
    [`userId=${ana.email}`]: [],
    [`gymId=${other.gym.id}`]: [away],
    [`machineId=${anonymous.machineId}`]: [anonymous],
    [`functionId=${row.id}`]: [back],
    [`machineId=${press.machineId}&muscleGroup=back`]: [back],
    [`machineId=${press.machineId}&gymId=${other.gym.id}`]: [],
    [`userId=${ana.id}&machineId=${press.machineId}`]: [back, press],
    'muscleGroup=chest': [away, anonymous, press],
    'from=2025-03-02&to=2025-03-03': [anonymous, back],
    'from=2025-03-02T12:00:01Z&to=2025-03-04T09:00:00-03:00': [away, anonymous],
  };
  for (const [query, items] of Object.entries(expected)) {
    assert.deepEqual(idsOf(await gym.admin.get(`/sessions?${query}`)), idsOf({ items }), query);
    const hers = items.filter((session) => session !== anonymous);
    assert.deepEqual(idsOf(await ana.get(`/sessions?${query}`)), idsOf({ items: hers }), query);
  }
});

test('a session from 23:55 to 00:10 belongs to the gym’s day on which it began', async () => {
  const cases = [
    ['Pacific/Kiritimati', '2025-03-09T09:55:00Z', '2025-03-09T10:10:00Z'],
    // The clocks went forward that morning, so Los Angeles is seven hours behind and not eight.
    ['America/Los_Angeles', '2025-03-10T06:55:00Z', '2025-03-10T07:10:00Z'],
    ['Asia/Kathmandu', '2025-03-09T18:10:00Z', '2025-03-09T18:25:00Z'],
  ];
  for (const [timeZone, startedAt, endedAt] of cases) {
    const { gym, ana, tablet } = await api.newStation({ timeZone });
    const { id } = await tablet.train(ana, { startedAt, endedAt });

    assert.deepEqual(idsOf(await ana.get('/sessions?from=2025-03-09&to=2025-03-09')), [id]);
    assert.deepEqual(idsOf(await ana.get('/sessions?from=2025-03-10')), []);
    const { byDay, byHour } = await gym.admin.get(`/gyms/${gym.id}/usage`);
    assert.deepEqual([byDay[0].day, byHour[0].hour], ['2025-03-09', 23]);
    const { items } = await ana.get(`/users/${ana.id}/progress?by=week`);
    assert.equal(items[0].period, '2025-03-03');
  }
});

test('a workout keeps the names from its day, also if it arrives after they changed', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const { id, name, functions } = tablet.machine;
  const anHourOn = () => {
    api.skipTime(3_600_000);
    return new Date(api.context.now()).toISOString();
  };
  const before = await tablet.train(ana, { startedAt: anHourOn() });
  const longBefore = await tablet.train(ana, onDay(1));
  const whileOffline = anHourOn();

  anHourOn();
  const curl = { id: functions[0].id, name: 'Biceps curl', muscleGroup: 'arms' };
  await gym.admin.put(`/machines/${id}`, { name, functions: [curl] });
  const curled = await tablet.train(ana, { startedAt: anHourOn(), muscleGroup: 'arms' });
  const beforeRenaming = anHourOn();
  anHourOn();
  await gym.admin.patch(`/machines/${id}`, { name: 'Arms' });

  const expected = [
    [before, name, 'Chest press'],
    [longBefore, name, 'Chest press'],
    [await tablet.train(ana, { startedAt: whileOffline }), name, 'Chest press'],
    [await tablet.train(ana, { startedAt: anHourOn() }), name, 'Chest press'], // It missed the edit.
    [curled, name, 'Biceps curl'],
    [
      await tablet.train(ana, { startedAt: beforeRenaming, muscleGroup: 'arms' }),
      name,
      'Biceps curl',
    ],
    [
      await tablet.train(ana, { startedAt: anHourOn(), muscleGroup: 'arms' }),
      'Arms',
      'Biceps curl',
    ],
    [await tablet.train(ana, { ...onDay(2), muscleGroup: 'arms' }), 'Arms', 'Biceps curl'],
  ];
  for (const [session, ...names] of expected) {
    const { machineName, functionName } = await ana.get(`/sessions/${session.id}`);
    assert.deepEqual([machineName, functionName], names);
  }
  const { items } = await ana.get(`/users/${ana.id}/progress?muscleGroup=chest`);
  assert.deepEqual(
    new Set(items.map(({ functionName }) => functionName)),
    new Set(['Chest press']),
  );
});

test('a gym that adds a former member again sees no name until they accept', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const { id } = await tablet.train(ana);
  await ana.delete(`/me/gyms/${gym.id}`);
  await gym.invite(ana, { role: 'student' });

  assert.equal((await gym.admin.get(`/sessions/${id}`)).userName, null);
  assert.equal((await ana.get(`/sessions/${id}`)).userName, ana.name);
  await ana.put(`/me/gyms/${gym.id}`);
  assert.equal((await gym.admin.get(`/sessions/${id}`)).userName, ana.name);
});

test('a cursor is good only unaltered, and only for its own list', async () => {
  const { gym, ana, tablet } = await api.newStation();
  await Promise.all([tablet.train(ana), tablet.train(ana)]);
  const { nextCursor } = await ana.get('/sessions?limit=1');
  const [, signature] = nextCursor.split('.');
  const ofMembers = (await gym.admin.get(`/gyms/${gym.id}/members?limit=1`)).nextCursor;

  const forged = [
    'abc',
    '.',
    '%00',
    `${nextCursor}x`,
    `${btoa('[9e15,1,0]x1')}.${signature}`,
    ofMembers,
  ];
  for (const cursor of forged) {
    for (const path of ['/sessions', '/sessions/changes']) {
      const answer = ana.send('GET', `${path}?cursor=${cursor}`);
      await assertRefused(answer, 400, 'invalid_request', 'cursor');
    }
  }
  assert.deepEqual((await (await api.newPerson()).get(`/sessions?cursor=${nextCursor}`)).items, []);
});
