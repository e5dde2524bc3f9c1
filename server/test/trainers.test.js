import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { allPages, assertRefused, idsOf } from './support/client.js';
import { coachedStation, lifted, setOf } from './support/lifted.js';

const api = await startApi();

test('access can be granted only to an active trainer at a shared gym', async () => {
  const { gym, ana } = await api.newStation();
  const lapsed = await gym.setMember(await api.newPerson(), { role: 'trainer', active: false });
  const elsewhere = await (await api.newGym()).newMember('trainer');
  const tomas = await gym.newMember('trainer');

  for (const user of [lapsed.id, elsewhere.id, gym.admin.id, ana.id, tomas.email, 'nobody']) {
    await assertRefused(ana.send('PUT', `/me/trainers/${user}`), 404, 'not_found');
  }
  const grant = await ana.put(`/me/trainers/${tomas.loginId}`);
  assert.deepEqual([grant.id, grant.gyms], [tomas.id, [{ id: gym.id, name: gym.name }]]);
  assert.deepEqual(await ana.put(`/me/trainers/${tomas.id}`), grant);
  assert.deepEqual((await ana.get('/me/trainers')).items, [grant]);
});

test('a grant to a trainer who has left is still listed, and can be withdrawn', async () => {
  const { gym, ana } = await api.newStation();
  const tomas = await gym.newMember('trainer');
  await ana.put(`/me/trainers/${tomas.id}`);
  await gym.setMember(tomas, { active: false });

  assert.deepEqual((await ana.get('/me/trainers')).items[0].gyms, []);
  await ana.delete(`/me/trainers/${tomas.id}`);
  assert.deepEqual((await ana.get('/me/trainers')).items, []);
});

test('the roster spans gyms, with each student’s last session that the trainer may read', async () => {
  const [north, harbour, third] = await Promise.all([1, 2, 3].map(() => api.newStation()));
  const tomas = await north.gym.newMember('trainer');
  await harbour.gym.setMember(tomas, { role: 'trainer' });
  const { ana } = north;
  await harbour.gym.setMember(ana, {});
  await third.gym.setMember(ana, {});
  await north.gym.newMember();
  for (const student of [ana, harbour.ana]) await student.put(`/me/trainers/${tomas.id}`);

  await north.tablet.train(ana, { startedAt: '2025-03-01T12:00:00Z' });
  const last = await harbour.tablet.train(ana, { startedAt: '2025-03-02T12:00:00Z' });
  await third.tablet.train(ana, { startedAt: '2025-03-03T12:00:00Z' });

  const pages = await allPages(tomas, '/me/students?limit=1');
  assert.deepEqual(pages.flatMap(idsOf), [harbour.ana.id, ana.id]);
  const [beginner, regular] = pages.map(({ items }) => items[0]);
  assert.equal(beginner.lastSession, null);
  assert.deepEqual([regular.lastSession.id, regular.gyms.length], [last.id, 2]);
});

test('the overview gives each student’s week, and flags who needs a word', async () => {
  const { gym, ana, tomas, tablet, path } = await coachedStation(api);
  const { id: planId } = await tomas.put(path, { sets: [{ reps: 8, loadKg: 40 }] });
  const other = await api.newStation();
  await other.gym.setMember(ana, {});
  async function overviewOf(student) {
    const { recent, flags } = (await tomas.get('/me/students')).items.find(
      ({ id }) => id === student.id,
    );
    return [Object.values(recent), flags];
  }

  await other.tablet.train(ana, lifted(1, [setOf(1, 99)], { planId: 'theirs' }));
  await tablet.train(ana, lifted(15, [setOf(8, 40)], { planId }));
  assert.deepEqual(await overviewOf(ana), [[0, 0, 0, 0], ['absent']]);

  await tablet.train(ana, lifted(8, [setOf(7, 40)], { planId }));
  assert.deepEqual(await overviewOf(ana), [[0, 0, 0, 0], ['missed_targets']]);

  await tablet.train(ana, lifted(2, [setOf(8, 40)], { planId }));
  await tablet.train(ana, lifted(6, [setOf(8, 35)], { planId }));
  assert.deepEqual(await overviewOf(ana), [[2, 16, 2, 1], []]);

  await tablet.train(ana, lifted(1, [setOf(3, 45)]));
  assert.deepEqual(await overviewOf(ana), [[3, 19, 2, 1], ['new_record']]);

  const diego = await gym.newMember();
  await diego.put(`/me/trainers/${tomas.id}`);
  assert.deepEqual(await overviewOf(diego), [[0, 0, 0, 0], ['absent']]);
  await tablet.train(diego, { startedAt: '1970-01-01T00:05:00Z' });
  assert.deepEqual((await overviewOf(diego))[0], [1, 6, 0, 0]);
});
