import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { allPages, assertRefused, countStatuses, times } from './support/client.js';
import { fleetOf } from './support/machines.js';
import { connectTablet } from './support/socket.js';
import { FUNCTIONS } from './support/world.js';

const api = await startApi();
const CURL = { name: 'Biceps curl', muscleGroup: 'arms' };

const namesOf = (things) => things.map(({ name }) => name);
const create = ({ admin, id }, machine) =>
  admin.send('POST', '/machines', { gymId: id, functions: FUNCTIONS, ...machine });

async function newStation() {
  const gym = await api.newGym();
  const tablet = await gym.newTablet();
  const [press, row] = tablet.machine.functions;
  return { gym, tablet, press, row, path: `/machines/${tablet.machine.id}` };
}

test('a new machine has its functions in order, with defaults, and no calibration', async () => {
  const gym = await api.newGym();
  const functions = [FUNCTIONS[0], { ...FUNCTIONS[1], startsAt: 'top', reversed: true }];
  const { body: machine } = await create(gym, { name: ' Duo \u00a0 2 ', functions });

  assert.deepEqual(machine, {
    id: machine.id,
    gymId: gym.id,
    gymName: gym.name,
    gym: { name: gym.name, language: 'en', weightUnit: 'kg' },
    name: 'Duo 2',
    functions: [
      { ...functions[0], id: machine.functions[0].id, startsAt: 'bottom', reversed: false },
      { ...functions[1], id: machine.functions[1].id },
    ],
    calibration: null,
    retiredAt: null,
  });
  await assertRefused(create(gym, { name: '\u200b' }), 400, 'invalid_request', 'name');
});

test('retries of one new machine make one machine, and no other gym can take its id', async () => {
  const [gym, other] = await times(2, () => api.newGym());
  const machine = { id: randomUUID(), name: 'Duo' };

  const answers = await times(6, () => create(gym, machine));
  assert.deepEqual(countStatuses(answers), { 200: 5, 201: 1 });
  assert.equal(new Set(answers.map(({ text }) => text)).size, 1);
  await assertRefused(create(other, machine), 409, 'conflict', 'id');
});

test('a retry never rewrites a machine that a tablet has used', async () => {
  const { gym, tablet, path } = await newStation();
  const inService = await tablet.get(path);
  const { id, name } = inService;

  await assertRefused(create(gym, { id, name: 'Another' }), 409, 'conflict', 'id');
  assert.deepEqual((await create(gym, { id, name, functions: [CURL] })).body, inService);
  assert.deepEqual(await tablet.get(path), inService);
});

test('tablets that onboard at once, however they type one name, make one machine', async () => {
  const [gym, other] = await times(2, () => api.newGym());
  const typed = ['Extensão 2', 'extensão  2', ' EXTENSAO 2', 'Extensa\u0303o\u00a02'];

  const answers = await Promise.all(typed.map((name) => create(gym, { name })));
  assert.deepEqual(countStatuses(answers), { 201: 1, 409: 3 });
  assert.equal((await fleetOf(gym)).length, 1);
  assert.equal((await create(other, { name: typed[0] })).status, 201);
});

test('a machine takes any new name but another’s, and keeps its functions', async () => {
  const { gym, tablet, path } = await newStation();
  await gym.newMachine('Leg press');

  const taking = tablet.send('PATCH', path, { name: 'leg  press' });
  await assertRefused(taking, 409, 'machine_name_taken', 'name');
  assert.deepEqual(await tablet.patch(path, { name: 'Duo' }), { ...tablet.machine, name: 'Duo' });
  assert.equal((await gym.admin.patch(path, { name: 'DUO' })).name, 'DUO');
});

test('an edited function keeps its id, and a bad edit changes nothing', async () => {
  const { tablet, row, path } = await newStation();
  const renamed = { ...row, name: 'Low row' };
  const set = (functions) => tablet.send('PUT', path, { name: 'Broken', functions });

  const edited = await tablet.put(path, { name: 'Row 01', functions: [renamed] });
  assert.deepEqual([edited.name, edited.functions], ['Row 01', [renamed]]);

  for (const functions of [[], [...FUNCTIONS, CURL], [renamed, renamed]]) {
    await assertRefused(set(functions), 400, 'invalid_request', 'functions');
  }
  await assertRefused(set([renamed, { ...CURL, name: 'low  ROW' }]), 409, 'function_name_taken');
  assert.deepEqual(await tablet.get(path), edited);
});

test('edits made at once to different parts of a machine all hold', async () => {
  const { gym, tablet, press, row, path } = await newStation();
  await Promise.all([
    gym.admin.patch(path, { name: 'Duo' }),
    gym.admin.patch(`${path}/functions/${press.id}`, { startsAt: 'top' }),
    tablet.patch(`${path}/functions/${press.id}`, { name: 'Bench press' }),
    tablet.patch(`${path}/functions/${row.id}`, { reversed: true }),
  ]);

  const { name, functions } = await tablet.get(path);
  assert.equal(name, 'Duo');
  assert.deepEqual(functions, [
    { ...press, name: 'Bench press', startsAt: 'top' },
    { ...row, reversed: true },
  ]);
});

test('of two deletions at once one goes through, and a deleted function stays so', async () => {
  const { tablet, press, row, path } = await newStation();
  const send = (method, { id }, body) => tablet.send(method, `${path}/functions/${id}`, body);

  const answers = await Promise.all([send('DELETE', press), send('DELETE', row)]);
  const [deleted, kept] = answers[0].status === 200 ? [press, row] : [row, press];
  assert.deepEqual(countStatuses(answers), { 200: 1, 409: 1 });
  await assertRefused(send('DELETE', kept), 409, 'last_function');
  await assertRefused(send('PATCH', deleted, { name: 'Back again' }), 404, 'not_found');
  assert.deepEqual((await send('DELETE', deleted)).body.functions, [kept]);
});

test('a new exercise takes the old one’s place, under an id of its own', async () => {
  const { tablet, press, row, path } = await newStation();
  const add = (sent) => tablet.send('POST', `${path}/functions`, sent);

  await assertRefused(add(CURL), 409, 'too_many_functions');
  await assertRefused(
    add({ ...CURL, name: row.name, replaces: press.id }),
    409,
    'function_name_taken',
  );
  const { functions } = (await add({ ...CURL, replaces: press.id })).body;
  assert.deepEqual(namesOf(functions), [CURL.name, row.name]);
  assert.notEqual(functions[0].id, press.id);
  await assertRefused(add({ ...CURL, replaces: press.id }), 404, 'not_found');
});

test('machines and functions that were stored under one name can still be edited', async () => {
  const { gym, tablet, row, path } = await newStation();
  const twin = await gym.newMachine();
  const { db } = api.context;
  await db.updateTable('machines').set({ name: 'Duo' }).where('gymId', '=', gym.id).execute();
  await db.updateTable('functions').set({ name: 'Chest press' }).where('id', '=', row.id).execute();

  const stored = await tablet.get(path);
  assert.deepEqual(await tablet.put(path, stored), stored);
  await gym.admin.patch(`/machines/${twin.id}`, { name: 'Duo 2' });
  const { functions } = await tablet.patch(`${path}/functions/${row.id}`, { name: 'Row' });
  assert.deepEqual(namesOf(functions), ['Chest press', 'Row']);
  assert.deepEqual(namesOf(await fleetOf(gym)), ['Duo 2', 'Duo']);
});

test('a tablet hears at once of a change to its machine', async () => {
  const { gym, tablet, row, path } = await newStation();
  const socket = await connectTablet(api.origin, tablet);
  await gym.admin.delete(`${path}/functions/${row.id}`);
  assert.deepEqual(await socket.next(), { type: 'machine.changed' });
  socket.close();
});

test('members see the exercises that the gym offers today, page by page', async () => {
  const { gym, tablet, press, row, path } = await newStation();
  await tablet.delete(`${path}/functions/${row.id}`);
  await gym.admin.delete(`/machines/${(await gym.newMachine('Retired')).id}`);
  await (await api.newGym()).newMachine('Elsewhere');
  const duo = await gym.newMachine('Duo');

  const exerciseOf = (machine, { id, name, muscleGroup }) => ({
    machineId: machine.id,
    machineName: machine.name,
    functionId: id,
    functionName: name,
    muscleGroup,
  });
  const pages = await allPages(await gym.newMember(), `/gyms/${gym.id}/exercises?limit=1`);
  assert.deepEqual(
    pages.flatMap(({ items }) => items),
    [...duo.functions.map((each) => exerciseOf(duo, each)), exerciseOf(tablet.machine, press)],
  );
});
