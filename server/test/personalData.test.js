import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { startApi } from './support/api.js';
import { allPages, assertRefused, idsOf, times } from './support/client.js';
import { rosterOf } from './support/roster.js';
import { sessionOn } from './support/sessions.js';
import { scan } from './support/world.js';

const api = await startApi();

/** Someone who has left a trace in every table that can hold one. */
async function busyPerson(name) {
  const { gym, ana: student, tablet } = await api.newStation();
  const person = await rosterOf(api, gym).newJoiner({ name, role: 'trainer' });
  const coach = await gym.newMember('trainer');
  await person.put(`/me/trainers/${coach.id}`);
  await student.put(`/me/trainers/${person.id}`);
  const exercise = `${tablet.machine.id}/${tablet.machine.functions[0].id}`;
  for (const { id } of [person, person, student]) {
    await person.put(`/users/${id}/plans/${exercise}`, {
      sets: [{ kind: 'work', reps: 8, loadKg: 20, restS: 60 }],
    });
  }

  await person.delete(`/sessions/${(await tablet.train(person)).id}`);
  await tablet.train(person);
  await scan(person, await tablet.showCode());
  await gym.admin.post(`/gyms/${gym.id}/members/${person.id}/reset-code`);
  return { gym, tablet, person, coach, student };
}

test('an export has all that is held about the person, and no secret', async () => {
  const { gym, tablet, person, coach, student } = await busyPerson('Eva Rocha');
  await tablet.train(student);
  await times(55, () => tablet.train(person));

  const { body, text } = await person.send('GET', '/me/export');
  const pages = await allPages(person, `/sessions?userId=${person.id}`);
  assert.equal(body.sessions.length, 56);
  assert.deepEqual(
    body.sessions,
    pages.flatMap(({ items }) => items),
  );
  assert.deepEqual(body.account, await person.get('/me'));
  assert.deepEqual(body.rosterEntries, [
    { gymId: gym.id, externalId: person.externalId, name: 'Eva Rocha' },
  ]);
  assert.deepEqual([body.trainers[0].id, body.students[0].id], [coach.id, student.id]);
  assert.deepEqual(
    [body.plans[0].sets[0].reps, body.earlierPlans.length, body.records[0].heaviest.loadKg],
    [8, 1, 20],
  );
  assert.doesNotMatch(text, /argon2|Hash/);
});

test('a CSV export has a row for each set, in which names stay text', async () => {
  const { ana, tablet } = await api.newStation({ name: '=1+1' });
  const rowsOf = async () =>
    parse((await ana.send('GET', '/me/export?format=csv')).text, { columns: true });
  assert.deepEqual(await rowsOf(), []);

  await tablet.train(ana, { loadKg: 12.5 });
  assert.deepEqual(
    (await rowsOf()).map((row) =>
      [row.day, row.gym, row.exercise, row.set, row.reps, row.load_kg].join(),
    ),
    ["2025-03-04,'=1+1,Chest press,1,3,12.5", "2025-03-04,'=1+1,Chest press,2,3,12.5"],
  );
});

test('once an account is deleted, nothing that is stored names the person', async () => {
  const { person } = await busyPerson('Zuleika Vance');
  const traces = [person.id, person.loginId, person.externalId, 'Zuleika', 'zuleika'];
  const tracesIn = (text) => traces.filter((trace) => text.includes(trace));
  assert.deepEqual(tracesIn(await api.everythingStored()), traces);

  await person.delete('/me');
  assert.deepEqual(tracesIn(await api.everythingStored()), []);

  const { folder } = api.location;
  for (const sqliteFile of readdirSync(folder)) {
    assert.deepEqual(tracesIn(readFileSync(path.join(folder, sqliteFile))), [], sqliteFile);
  }
});

test('a deletion that is refused erases nothing', async () => {
  const [{ gym, tablet }, shared] = [await api.newStation(), await api.newGym()];
  const admin = await shared.setMember(gym.admin, { role: 'admin' });
  const session = await tablet.train(admin);

  await assertRefused(admin.send('DELETE', '/me'), 409, 'last_admin');
  assert.deepEqual(idsOf(await admin.get('/sessions')), [session.id]);
  assert.equal((await admin.get('/me')).memberships.length, 2);
});

test('deleting an account erases its sessions, also one that is uploaded afterwards', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const [stored, offline] = await times(2, async () => ({
    session: sessionOn(tablet.machine),
    token: (await tablet.logIn(ana)).token,
  }));
  await tablet.upload(stored.session, stored.token);

  await ana.delete('/me');

  for (const { session, token } of [stored, offline]) {
    assert.equal((await tablet.upload(session, token)).status, 200);
  }
  assert.deepEqual((await gym.admin.get('/sessions')).items, []);
  await assertRefused(tablet.tryLogIn(ana), 401, 'invalid_credentials');
  const { db } = api.context;
  const left = await db.selectFrom('sessions').selectAll().where('gymId', '=', gym.id).execute();
  assert.deepEqual(
    left.map((row) => row.userId ?? row.recorded ?? row.workJ),
    [null, null],
  );
});

test('uploads that race an account’s deletion leave nothing of it', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const logins = await times(12, () => tablet.logIn(ana));
  const upload = ({ token }) => tablet.upload(sessionOn(tablet.machine), token);

  const [, ...answers] = await Promise.all([ana.delete('/me'), ...logins.map(upload)]);

  for (const { status, text } of answers) assert.ok([200, 201, 503].includes(status), text);
  assert.deepEqual((await gym.admin.get('/sessions')).items, []);
});
