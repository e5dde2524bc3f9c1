import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { allPages, assertRefused, times } from './support/client.js';
import { rosterOf } from './support/roster.js';

const api = await startApi();
const externalIdsOf = (entries) => entries.map(({ externalId }) => externalId).sort();
const countsOf = ({ created, updated, unchanged }) => [created, updated, unchanged];
const numbered = (length) =>
  Array.from({ length }, (_, n) => ({ externalId: `0${n}`, name: `Member ${n}` }));

async function newRoster() {
  const gym = await api.newGym();
  return { gym, roster: rosterOf(api, gym) };
}

async function assertBadRows(request, fields) {
  const { status, body } = await request;
  assert.deepEqual([status, body.problems?.map(({ field }) => field)], [400, fields]);
}

test('a roster keeps the fields and entries that a call leaves out', async () => {
  const { roster } = await newRoster();
  const first = await roster.save([
    { externalId: '007', name: ' Eva Rocha ', endsOn: '2031-12-31' },
    { externalId: '7', name: 'Rui Dias', role: 'trainer' },
    { externalId: '8', name: 'Li Wei', active: false },
  ]);
  assert.deepEqual(
    [countsOf(first), externalIdsOf(first.items)],
    [
      [3, 0, 0],
      ['007', '7', '8'],
    ],
  );

  const second = await roster.save([
    { externalId: '007', active: false },
    { externalId: '7', name: 'Rui Dias' },
    { externalId: '9', name: 'Zoë' },
  ]);
  assert.deepEqual([countsOf(second), externalIdsOf(second.items)], [[1, 1, 1], ['9']]);

  const usual = { role: 'student', active: true, endsOn: null, userId: null };
  assert.deepEqual(await roster.list(), [
    { ...usual, externalId: '9', name: 'Zoë' },
    { ...usual, externalId: '8', name: 'Li Wei', active: false },
    { ...usual, externalId: '7', name: 'Rui Dias', role: 'trainer' },
    { ...usual, externalId: '007', name: 'Eva Rocha', active: false, endsOn: '2031-12-31' },
  ]);
  assert.equal((await roster.tryJoin(first.items[0].joinCode)).status, 200);
  assert.deepEqual(countsOf(await roster.save(await roster.list())), [0, 0, 4]);
});

test('a dry run counts, and stores nothing', async () => {
  const { roster } = await newRoster();
  const outcome = await roster.save(numbered(3), { dryRun: true });
  assert.deepEqual(outcome, { created: 3, updated: 0, unchanged: 0, items: [] });
  assert.deepEqual(await roster.list(), []);
});

test('every bad row is listed, and the good ones are not stored', async () => {
  const { gym, roster } = await newRoster();
  const members = [
    { externalId: '1', name: 'Good' },
    { externalId: '2' },
    { externalId: '3', name: ' ', endsOn: '2031-02-30' },
    { externalId: '4', name: 'Boss', role: 'admin' },
    { externalId: ' 1 ', name: 'Again' },
    { externalId: '5', name: 'Typo', isActive: false },
    null,
  ];
  const fields = [
    '1].name',
    '2].name',
    '2].endsOn',
    '3].role',
    '4].externalId',
    '5].isActive',
    '6]',
  ];
  await assertBadRows(
    gym.admin.send('POST', roster.path, { members }),
    fields.map((field) => `members[${field}`),
  );
  assert.deepEqual(await roster.list(), []);
});

test('a call takes 5,000 entries of the longest kind, and no more', async () => {
  const { gym, roster } = await newRoster();
  const members = numbered(5_001).map(({ externalId }) => ({
    externalId: externalId.padEnd(128, 'x'),
    name: '李'.repeat(80),
    endsOn: '2031-12-31',
  }));
  await assertRefused(
    gym.admin.send('POST', roster.path, { members }),
    400,
    'invalid_request',
    'members',
  );

  const { items } = await roster.save(members.slice(1));
  assert.equal(new Set(items.map(({ joinCode }) => joinCode)).size, 5_000);
  const pages = await allPages(gym.admin, `${roster.path}?limit=200`);
  assert.deepEqual(externalIdsOf(pages.flatMap((page) => page.items)), externalIdsOf(items));
});

test('of simultaneous calls, one creates each entry, and its code works', async () => {
  const { roster } = await newRoster();
  const items = (await times(6, () => roster.save(numbered(3)))).flatMap((each) => each.items);
  assert.deepEqual(externalIdsOf(items), ['00', '01', '02']);
  for (const { joinCode } of items) assert.equal((await roster.tryJoin(joinCode)).status, 200);
});

test('a claimed entry and its membership are one thing', async () => {
  const { gym, roster } = await newRoster();
  const [eva, tablet] = [await roster.newJoiner({ externalId: 'A/1 ç' }), await gym.newTablet()];
  const { externalId } = eva;
  const session = await tablet.train(eva);

  for (const terms of [{ active: false }, { active: true, endsOn: '2020-01-01' }]) {
    await roster.save([{ externalId, ...terms }]);
    await assertRefused(tablet.tryLogIn(eva), 403, 'not_registered');
  }
  await gym.setMember(eva, { role: 'trainer', endsOn: null });
  assert.deepEqual(await roster.list('claimed=true'), [
    { externalId, name: 'Eva Rocha', role: 'trainer', active: true, endsOn: null, userId: eva.id },
  ]);

  await gym.admin.delete(`${roster.path}/${encodeURIComponent(externalId)}`);
  assert.deepEqual([await roster.list(), (await eva.get('/me')).memberships], [[], []]);
  await eva.get(`/sessions/${session.id}`);
});

test('a roster can neither change an admin nor attach an account', async () => {
  const { gym, roster } = await newRoster();
  const { externalId } = await gym.setMember(await roster.newJoiner(), { role: 'admin' });
  for (const [field, value] of Object.entries({
    role: 'student',
    active: false,
    endsOn: '2020-01-01',
  })) {
    const members = [{ externalId, [field]: value }];
    await assertBadRows(gym.admin.send('POST', roster.path, { members }), [`members[0].${field}`]);
  }

  const stranger = await api.newPerson();
  await roster.newEntry({ userId: stranger.id });
  assert.equal((await roster.list('claimed=false')).length, 1);
  assert.deepEqual((await stranger.get('/me')).memberships, []);
});

test('a gym key makes and changes students only, and never a role', async () => {
  const { roster } = await newRoster();
  const key = await roster.newKey();
  await roster.save([
    { externalId: 'coach', name: 'Rui', role: 'trainer' },
    { externalId: 'eva', name: 'Eva' },
  ]);
  const refused = [
    ['role', { externalId: 'new', name: 'New', role: 'instructor' }],
    ['role', { externalId: 'eva', role: 'trainer' }],
    ['role', { externalId: 'coach', role: 'student' }],
    ['active', { externalId: 'coach', active: false }],
  ];
  for (const [field, entry] of refused) {
    await assertBadRows(key.send('POST', roster.path, { members: [entry] }), [
      `members[0].${field}`,
    ]);
  }

  const members = [
    { externalId: 'new', name: 'New' },
    { externalId: 'eva', active: false },
    { externalId: 'coach', name: 'Rui' },
  ];
  assert.deepEqual(countsOf(await key.post(roster.path, { members })), [1, 1, 1]);
});

test('a search finds part of a name or ID, whatever its case and accents', async () => {
  const { gym, roster } = await newRoster();
  const names = { 'X-1': 'José  Conceição', 'X-2': 'Łukasz O’Brien', 'Y_3%': 'İpek Yılmaz' };
  for (const [externalId, name] of Object.entries(names))
    await roster.newJoiner({ externalId, name });

  const found = {
    'JOSE CONCEICAO': ['X-1'],
    çãO: ['X-1'],
    "lukasz o'b": ['X-2'],
    ' ipek yil ': ['Y_3%'],
    'x-': ['X-1', 'X-2'],
    '%': ['Y_3%'],
    _: ['Y_3%'],
    '!\\': [],
  };
  for (const path of [roster.path, `/gyms/${gym.id}/members`]) {
    for (const [q, externalIds] of Object.entries(found)) {
      const { items } = await gym.admin.get(`${path}?${new URLSearchParams({ q })}`);
      assert.deepEqual(externalIdsOf(items), externalIds, `${path} ${q}`);
    }
  }
});
