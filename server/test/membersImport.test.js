import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { readRosterFile } from '../src/roster/rosterFile.js';
import { startApi } from './support/api.js';
import { runCommand } from './support/command.js';
import { rosterOf } from './support/roster.js';

const api = await startApi();
const newPath = () => path.join(api.location.folder, `${randomUUID()}.csv`);

async function fileOf(text) {
  const file = newPath();
  await writeFile(file, text);
  return file;
}

const importInto = async (gym, text, ...options) =>
  runCommand(api.location, [
    'members',
    'import',
    await fileOf(text),
    '--gym',
    gym.code,
    ...options,
  ]);

const CLEAN = `member_id,name,role,active,ends_on
007,"Conceição, José",student,yes,2031-12-31
0080,Li Wei,trainer,no,2031-04-03
9,Zoë,student,yes,
`;

const SAVED_AS = {
  'a clean file': CLEAN,
  'a Portuguese spreadsheet':
    '\uFEFFSócios de março;;;;;\r\n;;;;;\r\n Member ID ;Telefone;NAME;Role;Active;Ends On\r\n' +
    '007;912;Conceição, José;Student;VERDADEIRO;31/12/2031\r\n;;;;;\r\n' +
    '0080;913;Li  Wei ;TRAINER;FALSO;03/04/2031\r\n9;;Zoë;student;Sim;\r\n\r\n',
  'an American export':
    'memberId\tFull name\trole\tactive\tEnd date\n="007"\tConceição, José\tstudent\tTRUE\t12/31/31\n' +
    'memberId\tFull name\trole\tactive\tEnd date\n' +
    "'0080\tLi Wei\ttrainer\tfalse\t4/3/2031 12:00 AM\n9\tZoë\tstudent\t1\n",
  'dates in words': CLEAN.replace('2031-12-31', '31-Dec-31').replace(
    '2031-04-03',
    '"April 3, 2031"',
  ),
};

for (const [kind, text] of Object.entries(SAVED_AS)) {
  test(`${kind} gives the clean result`, async () => {
    const { entries, problems } = await readRosterFile(await fileOf(text));
    assert.deepEqual(problems, []);
    assert.deepEqual(entries.map(Object.values), [
      ['007', 'Conceição, José', 'student', true, '2031-12-31'],
      ['0080', 'Li Wei', 'trainer', false, '2031-04-03'],
      ['9', 'Zoë', 'student', true, null],
    ]);
  });
}

test('an import prints a working code for each new entry, and names stay text', async () => {
  const gym = await api.newGym();
  const { stdout, stderr } = await importInto(gym, `${CLEAN}10,=1+1\n11,a;=2+2\n`);
  const codes = parse(stdout, { columns: true, delimiter: [',', ';'] });

  assert.match(stderr, /5 created, 0 updated, 0 unchanged/);
  assert.deepEqual(
    codes.map((row) => `${row.member_id} ${row.name}`),
    ['007 Conceição, José', '0080 Li Wei', '9 Zoë', "10 '=1+1", '11 a;=2+2'],
  );
  assert.equal((await rosterOf(api, gym).tryJoin(codes[3].join_code)).body.user.name, '=1+1');
});

test('a file of codes is private, and is added to and never overwritten', async () => {
  const [gym, codes] = [await api.newGym(), newPath()];
  assert.match((await importInto(gym, CLEAN, '--codes', codes, '--dry-run')).stdout, /3 created/);
  assert.ok(!existsSync(codes));

  await importInto(gym, CLEAN, '--codes', codes);
  const again = await importInto(gym, `${CLEAN.replace('Zoë', 'Zoe')}10,Rui\n`, '--codes', codes);
  assert.match(again.stdout, /1 created, 1 updated, 2 unchanged/);
  assert.deepEqual(
    parse(await readFile(codes)).map(([id]) => id),
    ['member_id', '007', '0080', '9', '10'],
  );
  assert.equal((await stat(codes)).mode & 0o077, 0);

  const precious = await fileOf(CLEAN);
  assert.match((await importInto(gym, `${CLEAN}11,Eva\n`, '--codes', precious)).stderr, /exists/);
  assert.equal(await readFile(precious, 'utf8'), CLEAN);
  assert.equal((await rosterOf(api, gym).list()).length, 4);
});

test('every bad row is listed with its line, and nothing is stored', async () => {
  const gym = await api.newGym();
  const bad = [
    '',
    '10,',
    '007,Again',
    '11,Eva,admin',
    '12,Rui,,maybe,31/02/2031',
    '1.2E+11,Li',
    '13,A,,,,x',
  ];
  const { status, stdout, stderr } = await importInto(gym, `Members\n${CLEAN}${bad.join('\n')}`);

  assert.deepEqual([status, stdout, await rosterOf(api, gym).list()], [1, '', []]);
  assert.deepEqual(stderr.trim().split('\n').slice(1), [
    'Line 7: name must not be empty.',
    'Line 8: member_id "007" is the same as in an earlier row.',
    'Line 9: role "admin" would make or change an admin, which a roster cannot.',
    'Line 10: active "maybe" must be yes, no, true or false.',
    'Line 10: ends_on "31/02/2031" is not a date such as 2031-12-31.',
    'Line 11: member_id "1.2E+11" has lost digits in a spreadsheet. Format the column as text and save again.',
    'Line 12: 6 values, but the header has 5 columns.',
  ]);
});

test('a date that the column does not settle is quoted, with the way to settle it', async () => {
  const [gym, text] = [
    await api.newGym(),
    'member_id,name,ends_on\n1,Eva,03/04/2031\n2,Rui,05/05/2031\n',
  ];
  const { stderr } = await importInto(gym, text);
  assert.match(stderr, /Line 2: ends_on "03\/04\/2031" is ambiguous.*--dates day-first.*\n$/);

  await importInto(gym, text, '--dates', 'month-first');
  const entries = await rosterOf(api, gym).list();
  assert.deepEqual(
    entries.map(({ endsOn }) => endsOn),
    ['2031-05-05', '2031-03-04'],
  );

  const mixed = await readRosterFile(await fileOf(`${text}3,Li,13/01/2031\n4,Zoë,01/13/2031\n`));
  assert.deepEqual(
    mixed.problems.map(({ index }) => index),
    [0, 2, 3],
  );
  assert.match(mixed.problems[0].problem, /day-first \(13\/01\/2031\) and month-first/);
});
