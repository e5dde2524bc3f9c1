import { recordsOn } from './support.js';

const toList = (name) => [name];
const toObject = (names) => ({ names });

test('each kind of record goes through its own migrations, from whichever format it has', async () => {
  const disk = new Map();
  const records = recordsOn(disk);
  await records.collection('note').write('a', 'Ana');
  await records.collection('note', [toList]).write('b', ['Bruno']);
  await records.single('notebook').write('untouched');

  const notes = records.collection('note', [toList, toObject]);
  expect(await notes.ids()).toEqual(['a', 'b']);
  expect(await notes.read('a')).toEqual({ names: ['Ana'] });
  expect(await notes.read('b')).toEqual({ names: ['Bruno'] });
  expect(await notes.read('c')).toBeNull();
  expect([...disk.values()].map((text) => JSON.parse(text).format)).toEqual([3, 3, 1]);
});

test('an older record opens on a full disk', async () => {
  const disk = new Map([['note', '{"format":1,"value":"Ana"}']]);
  disk.set = () => Promise.reject(new Error('disk is full'));
  expect(await recordsOn(disk).single('note', [toList]).read()).toEqual(['Ana']);
});

test.each(['{"format":3,"value":1}', '{"format":0,"value":1}', '{"value":1}', '{"format":1,"val'])(
  '%s is refused and left as it is',
  async (text) => {
    const disk = new Map([['note', text]]);
    await expect(recordsOn(disk).single('note', [toList]).read()).rejects.toThrow();
    expect(disk.get('note')).toBe(text);
  },
);
