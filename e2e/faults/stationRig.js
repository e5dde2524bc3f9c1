// A tablet's station service against the real server, on a network that a test can hold or cut.
import { randomBytes, randomUUID } from 'node:crypto';
import { AxiosError, getAdapter } from 'axios';
import { FUNCTIONS, PASSWORD, uniqueName } from '../../server/test/support/world.js';
import { http } from '../../tablet/services/api/http.js';
import { createRecords } from '../../tablet/services/records.js';
import { createStation } from '../../tablet/services/station/createStation.js';
import { signInAdmin } from '../../tablet/services/station/signInAdmin.js';
import { createDisk, mount } from './disk.js';

export const SENSOR = { id: 'AA:01', name: 'DFS-7A21' };
export const OTHER_SENSOR = { id: 'AA:02', name: 'DFS-3C09' };
export const SCALES = { tareRaw: 84_210, kgPerRaw: 0.0001, cmPerCount: 0.025, direction: 1 };
export const PIN = '2468';

const faults = new Set();
const send = getAdapter(http.defaults.adapter);
http.defaults.adapter = async (call) => {
  const route = `${call.method.toUpperCase()} ${call.url}`;
  const fault = [...faults].find(({ pattern }) => pattern.test(route));
  return fault ? fault.carry(() => send(call)) : send(call);
};

/** Has `carry(deliver)` handle calls that match, until the test `t` ends or the result is called. */
export function spoil(t, pattern, carry) {
  const fault = { pattern, carry };
  const mend = () => faults.delete(fault);
  faults.add(fault);
  t.after(mend);
  return mend;
}

export function unreachable() {
  throw new AxiosError('Network Error');
}

export const loseAnswer = (deliver) => deliver().then(unreachable);

export const goOffline = (t) => spoil(t, /./, unreachable);

/** Resolves once the server has answered a matching call, with what lets that answer through. */
export const holdAnswer = (t, pattern) =>
  new Promise((onHeld) => {
    const mend = spoil(t, pattern, async (deliver) => {
      mend();
      const answer = await deliver();
      await new Promise(onHeld);
      return answer;
    });
  });

export async function launch(disk = createDisk()) {
  const { storage, secretStorage } = mount(disk);
  const station = createStation({
    records: createRecords(storage),
    secrets: createRecords(secretStorage),
    newId: randomUUID,
    randomHex: (bytes) => randomBytes(bytes).toString('hex'),
  });
  await station.load();
  return { ...station, disk };
}

/** A new gym, with what its installer can do. */
export async function newGym(api) {
  const gym = await api.newGym();
  const { code: gymCode, admin } = gym;
  const login = { serverUrl: api.origin, gymCode, email: admin.email, password: PASSWORD };

  async function enrol(station, machine = { name: uniqueName('Duo'), functions: FUNCTIONS }) {
    await station.enrol({ admin: await signInAdmin(login), machine, sensor: SENSOR, pin: PIN });
    return station;
  }

  return {
    ...gym,
    login,
    enrol,
    install: async (machine) => enrol(await launch(), machine),
    /** The station's machine, as the server has it. */
    machineOf: (station) => admin.get(`/machines/${station.getState().machine.id}`),
  };
}
