import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UPLOAD } from '@gym-station/core/limits';
import { accessFixture, accessTable, addressOf } from './support/accessTable.js';
import { startApi } from './support/api.js';
import { assertRefused } from './support/client.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();
const fixture = await accessFixture(api);
const { gym, owner, tablet } = fixture;
const { paths: documented } = await api.anyone.get('/openapi.json');

const NEVER_VALID = ['x'.repeat(5_000), 1e300, -1e300, { a: [] }, [[]]];
const AWKWARD_TEXT = ['a\u0000b', '\ud800', '', ' ', '%', "'; drop table users; --", '__proto__'];
const AWKWARD = [...AWKWARD_TEXT, null, true, -1, 0.5];
const KEEP_UNKNOWN_FIELDS = ['POST /sessions'];
const IGNORED_FIELDS = ['userId', 'anonymous', 'syncState'];

/** Every place in a body, as a list of keys. One item stands for each array. */
const placesIn = (value, path = []) =>
  Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(([key, inner]) => [
    [...path, key],
    ...(inner && typeof inner === 'object' ? placesIn(inner, [...path, key]) : []),
  ]);

function withValueAt(body, place, value) {
  const copy = JSON.parse(JSON.stringify(body));
  place.slice(0, -1).reduce((inner, key) => inner[key], copy)[place.at(-1)] = value;
  return copy;
}

const fieldName = (place) => place.join('.').replace(/\.(\d+)/g, '[$1]');
const assertNoFailure = ({ status, text }, what) => assert.ok(status < 500, `${what}: ${text}`);

for (const [route, { allowed, request, endsToken }] of Object.entries(accessTable(fixture))) {
  const operation =
    documented[route.split(' ')[1].replace(/:(\w+)/g, '{$1}')]?.[route.split(' ')[0].toLowerCase()];
  if (endsToken || !operation || operation.responses[200]?.content['text/html']) continue;

  test(`${route} answers bad input with a 4xx that names it`, async () => {
    const callers = {
      admin: gym.admin,
      tablet,
      owner,
      coach: fixture.coach,
      student: fixture.student,
    };
    const caller = callers[Object.keys(callers).find((name) => allowed.includes(name))];
    const { params = [], body } = (await request?.(caller)) ?? {};
    const [method, path] = addressOf(route, params);

    await assertRefused(
      caller.send(method, `${path}?typo=1`, body),
      400,
      'invalid_request',
      'typo',
    );
    if (method !== 'GET' && !KEEP_UNKNOWN_FIELDS.includes(route)) {
      await assertRefused(
        caller.send(method, path, { ...body, typo: 1 }),
        400,
        'invalid_request',
        'typo',
      );
    }

    for (const place of placesIn(body ?? {}).filter(([key]) => !IGNORED_FIELDS.includes(key))) {
      const send = (value) => caller.send(method, path, withValueAt(body, place, value));
      for (const value of NEVER_VALID) {
        const { status, text, body: answer } = await send(value);
        assert.equal(status, 400, `${place} = ${JSON.stringify(value).slice(0, 20)}: ${text}`);
        assert.ok(answer.field.startsWith(fieldName(place)), text);
      }
      for (const value of AWKWARD) assertNoFailure(await send(value), `${place} = ${value}`);
    }

    for (const text of [
      '%00',
      '%ff',
      '%',
      '-1',
      '1e999',
      '2025-02-30',
      '0000-01-01',
      'x'.repeat(2_000),
    ]) {
      for (const index of params.keys()) {
        assertNoFailure(
          await caller.send(...addressOf(route, params.with(index, text)), body),
          text,
        );
      }
      for (const { name } of operation.parameters?.filter((each) => each.in === 'query') ?? []) {
        assertNoFailure(await caller.send(method, `${path}?${name}=${text}`), `${name}=${text}`);
      }
    }
  });
}

test('what a route answered can be sent back to it, but a misspelt field changes nothing', async () => {
  const member = `/gyms/${gym.id}/members/${(await gym.newMember()).id}`;
  const misspelt = gym.admin.send('PUT', member, { role: 'trainer', isActive: false });
  await assertRefused(misspelt, 400, 'invalid_request', 'isActive');

  const read = await gym.admin.put(member, {});
  assert.deepEqual([read.role, read.active], ['student', true]);
  assert.deepEqual(await gym.admin.put(member, { ...read, active: false }), {
    ...read,
    active: false,
  });

  const machine = await gym.newMachine();
  assert.deepEqual(await gym.admin.put(`/machines/${machine.id}`, machine), machine);
  const deep = withValueAt(machine, ['functions', 1, 'muscle'], 'back');
  const refused = gym.admin.send('PUT', `/machines/${machine.id}`, deep);
  await assertRefused(refused, 400, 'invalid_request', 'functions[1].muscle');
});

test('a field that is sent back cannot set what the route does not offer', async () => {
  const ana = await api.newPerson();
  const me = await ana.patch('/me', {
    id: owner.id,
    loginId: 'other',
    email: 'a@b.c',
    weightUnit: 'lb',
  });
  assert.deepEqual(
    [me.id, me.loginId, me.email, me.weightUnit],
    [ana.id, ana.loginId, ana.email, 'lb'],
  );
  assert.equal((await gym.admin.patch(`/gyms/${gym.id}`, { code: 'OTHER' })).code, gym.code);
});

test('a body that is not a JSON object of a sane size is refused', async () => {
  const upload = (body, headers) => tablet.send('POST', '/sessions', body, headers);
  for (const body of ['{"id":', '{"__proto__":{}}', '\u0000']) {
    await assertRefused(upload(body), 400, 'bad_request', 'body');
  }
  for (const body of ['', 'null', '[]', `${'['.repeat(50_000)}${']'.repeat(50_000)}`]) {
    await assertRefused(upload(body), 400, 'invalid_request', 'body');
  }
  const asText = { 'content-type': 'text/plain' };
  await assertRefused(upload('{}', asText), 415, 'unsupported_media_type', 'body');
  await assertRefused(
    upload({ id: 'x'.repeat(UPLOAD.bodyBytes) }),
    413,
    'payload_too_large',
    'body',
  );
});

test('an impossible session is refused by field, and spends and stores nothing', async () => {
  const { ana, tablet: own } = await api.newStation();
  const { token } = await own.logIn(ana);
  const session = sessionOn(own.machine);
  const impossible = [
    [['totalReps'], 7],
    [['totalReps'], '6'],
    [['totalWorkJ'], null],
    [['kcal'], undefined],
    [['id'], 'a\u0000b'],
    [['state'], 'active'],
    [['targetSets'], 11],
    [['muscleGroup'], 'neck'],
    [['sets'], []],
    [['sets', 1, 'reps', 2, 'rangeCm'], -1],
    [['startedAt'], '2025-02-30T10:00:00Z'],
    [['startedAt'], '2016-12-31T23:59:60Z'],
    [['startedAt'], '2025-03-04T18:00:00'],
    [['endedAt'], '0000-01-01T00:00:00Z'],
    [['endedAt'], '+275760-09-13T00:00:00Z'],
  ];
  for (const [place, value] of impossible) {
    const answer = own.upload(withValueAt(session, place, value), token);
    await assertRefused(answer, 400, 'invalid_request', fieldName(place));
  }
  assert.equal((await own.upload(session, token)).status, 201);
});

test('query parameters past their limits are refused by name', async () => {
  const queries = [
    'limit=0',
    'limit=201',
    'limit=ten',
    'from=yesterday',
    'to=2025-13-01',
    'gymId=%00',
  ];
  for (const query of queries) {
    const answer = owner.send('GET', `/sessions?${query}`);
    await assertRefused(answer, 400, 'invalid_request', query.split('=')[0]);
  }
});

test('people’s text comes back exactly as text', async () => {
  const name = `<b>Zoë</b> "O'Brien"; -- \\ 🏋️‍♀️ 李`;
  assert.equal((await (await api.newPerson(name)).get('/me')).name, name);
});
