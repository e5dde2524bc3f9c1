import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { idsOf } from './support/client.js';

const api = await startApi();

/** Ana trains at two gyms, and has a trainer at the first. Each session's work is its own digit. */
async function twoGyms() {
  const { gym: north, ana, tablet } = await api.newStation();
  const harbour = await api.newGym();
  await harbour.setMember(ana, {});
  const tomas = await north.newMember('trainer');
  await ana.put(`/me/trainers/${tomas.id}`);

  const sessions = {
    atNorth: await tablet.train(ana, { totalWorkJ: 1 }),
    atHarbour: await (await harbour.newTablet()).train(ana, { totalWorkJ: 10 }),
    anonymous: await tablet.train(null, { totalWorkJ: 100 }),
  };

  /** Checks every way to read: by id, in lists, in the feed, in totals and on the roster. */
  async function assertSees(reader, names) {
    const visible = names.map((name) => sessions[name]);
    const anas = visible.filter((session) => session !== sessions.anonymous);
    const assertLists = async (path, items) =>
      assert.deepEqual(idsOf(await reader.get(path)).sort(), idsOf({ items }).sort(), path);

    for (const session of Object.values(sessions)) {
      const { status } = await reader.send('GET', `/sessions/${session.id}`);
      assert.equal(status, visible.includes(session) ? 200 : 404);
    }
    await assertLists('/sessions', visible);
    await assertLists('/sessions/changes', visible);
    await assertLists(`/sessions?userId=${ana.id}`, anas);
    await assertLists(
      `/sessions?gymId=${north.id}`,
      visible.filter((s) => s.gymId === north.id),
    );

    const progress = await reader.send('GET', `/users/${ana.id}/progress`);
    const workJ = anas.reduce((total, { totalWorkJ }) => total + totalWorkJ, 0);
    assert.deepEqual(
      [progress.status, progress.body.totals?.workJ ?? 0],
      [workJ ? 200 : 404, workJ],
    );

    const roster = await reader.send('GET', '/me/students');
    if (anas.length === 0) assert.ok(!roster.text.includes(ana.id));
  }
  return { north, harbour, ana, tomas, assertSees };
}

test('the owner sees all their own, also after leaving the gym', async () => {
  const { north, ana, assertSees } = await twoGyms();
  await north.setMember(ana, { active: false });
  await assertSees(ana, ['atNorth', 'atHarbour']);
});

test('staff see their own gym’s, for as long as they are active staff', async () => {
  const { north, harbour, ana, assertSees } = await twoGyms();
  const instructor = await north.newMember('instructor');
  await north.setMember(ana, { active: false });

  await assertSees(instructor, ['atNorth', 'anonymous']);
  await assertSees(north.admin, ['atNorth', 'anonymous']);
  await assertSees(harbour.admin, ['atHarbour']);
  await assertSees(await north.setMember(instructor, { active: false }), []);
  await assertSees(await north.setMember(instructor, { role: 'student' }), []);
});

test('other members, and trainers without a grant, see nothing', async () => {
  const { north, assertSees } = await twoGyms();
  await assertSees(await north.newMember('student'), []);
  await assertSees(await north.newMember('trainer'), []);
  await assertSees(await api.newPerson(), []);
});

test('a trainer sees a student at the gyms where they are a trainer', async () => {
  const { harbour, tomas, assertSees } = await twoGyms();
  await assertSees(tomas, ['atNorth']);
  await assertSees(await harbour.setMember(tomas, { role: 'student' }), ['atNorth']);
  await assertSees(await harbour.setMember(tomas, { role: 'trainer' }), ['atNorth', 'atHarbour']);
});

const ENDINGS = {
  'the student withdraws it': ({ ana, tomas }) => ana.delete(`/me/trainers/${tomas.id}`),
  'the student lapses': ({ north, ana }) => north.setMember(ana, { active: false }),
  'the trainer lapses': ({ north, tomas }) => north.setMember(tomas, { active: false }),
  'the trainer becomes a student': ({ north, tomas }) =>
    north.setMember(tomas, { role: 'student' }),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a trainer’s access ends on the next request when ${ending}`, async () => {
    const world = await twoGyms();
    const { tomas, assertSees } = world;
    const { nextCursor } = await tomas.get('/sessions/changes');

    await end(world);

    await assertSees(tomas, []);
    const { status, body } = await tomas.send('GET', `/sessions/changes?cursor=${nextCursor}`);
    assert.deepEqual([status, body.error], [410, 'resync']);
  });
}
