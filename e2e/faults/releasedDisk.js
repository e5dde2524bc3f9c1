import { readFile } from 'node:fs/promises';

const FIXTURE = new URL('../../tablet/test/fixtures/tablet-1.1.0.json', import.meta.url);

const valueOf = (record) => JSON.parse(record).value;

/**
 * Gives the rig the storage that release 1.1.0 wrote: a synced workout, a waiting one and one under
 * way, which become those of `owners`. Only the address, ids and tokens change, to this server's.
 */
export async function installReleasedDisk({ tablet, disk }, owners) {
  let text = await readFile(FIXTURE, 'utf8');
  const swap = (old, present) => (text = text.replaceAll(old, present));
  const { plain, secure } = JSON.parse(text);
  const keys = Object.keys(plain).filter((key) => key.startsWith('session.'));
  const sessions = keys.map((key) => valueOf(plain[key]).session);

  const [old, present] = [valueOf(plain.station), tablet.station.getState()];
  for (const field of ['serverUrl', 'tabletId', 'gymId', 'machineId']) {
    swap(old.config[field], present.config[field]);
  }
  swap(old.machine.functions[0].id, present.machine.functions[0].id);
  swap(valueOf(secure['station.tabletToken']).token, tablet.station.connection().tabletToken);
  for (const [index, key] of keys.entries()) {
    await tablet.admit(owners[index].token);
    const { user, token } = tablet.visit.getState().visitor;
    swap(sessions[index].userId, user.id);
    if (secure[key]) swap(valueOf(secure[key]).workoutToken, token);
  }

  tablet.power.kill();
  for (const [store, records] of Object.entries(JSON.parse(text))) {
    disk[store] = new Map(Object.entries(records));
  }
  return sessions;
}
