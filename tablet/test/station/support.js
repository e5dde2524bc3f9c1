import { AxiosError } from 'axios';
import { http } from '../../services/api/http.js';
import { createRecords } from '../../services/records.js';
import { createStation } from '../../services/station/createStation.js';
import { signInAdmin } from '../../services/station/signInAdmin.js';
import { createTechnician } from '../../services/technician/createTechnician.js';

export const SENSOR = { id: 'AA:01', name: 'DFS-7A21' };
export const ADMIN = { email: 'admin@example.com', password: 'lift-heavy' };
export const SCALES = { tareRaw: 84_210, kgPerRaw: 0.0001, cmPerCount: 0.025, direction: 1 };

export const refuse = (status, error) => () => {
  throw new AxiosError('Refused', undefined, {}, {}, { status, data: { error } });
};

export function unreachable() {
  throw new AxiosError('Network Error');
}

/**
 * Answers for the station's routes, which a test replaces to stage a race or a failure.
 * The browser tests run the same calls against the real server.
 */
export function scriptApi() {
  const api = {
    calls: [],
    machine: { id: 'm1', name: 'Row', functions: [{ id: 'f1', name: 'Row' }], calibration: null },
    'POST /gyms/lookup': () => ({ id: 'g1', name: 'Northside' }),
    'POST /auth/login': () => ({ token: 'admin-token' }),
    'POST /auth/logout': () => ({}),
    'GET /gyms/g1/machines': () => ({ items: [api.machine], nextCursor: null }),
    'POST /tablets': () => ({ id: `t${api.calls.length}`, token: 'tablet-token' }),
    'GET /machines/m1': () => api.machine,
    'PUT /machines/m1': (body) => (api.machine = { ...api.machine, ...body }),
    'PUT /calibrations/m1': (calibration) => {
      api.machine = { ...api.machine, calibration };
      return calibration;
    },
  };
  http.defaults.adapter = async ({ method, url, data }) => {
    const route = `${method.toUpperCase()} ${url}`;
    api.calls.push(route);
    const answer = await api[route](data && JSON.parse(data));
    return { status: 200, headers: {}, data: JSON.stringify(answer) };
  };
  return api;
}

export const createDisk = () => ({ plain: new Map(), secure: new Map() });

export const recordsOn = (map) =>
  createRecords({
    getItem: async (key) => map.get(key) ?? null,
    setItem: async (key, text) => map.set(key, text),
    removeItem: async (key) => map.delete(key),
  });

/** Starts the services on `disk`, as a launch of the app does. */
export async function launch(disk) {
  const records = recordsOn(disk.plain);
  const secrets = recordsOn(disk.secure);
  const randomHex = () => Math.random().toString(16);
  const station = createStation({ records, secrets, newId: randomHex, randomHex });
  const technician = createTechnician({ records, station });
  await station.load();
  await technician.load();
  return { station, technician };
}

export const signIn = () => signInAdmin({ serverUrl: 'https://gym.test', gymCode: 'N', ...ADMIN });

export async function launchEnrolled(disk = createDisk()) {
  const services = await launch(disk);
  const admin = await signIn();
  await services.station.enrol({ admin, machine: { id: 'm1' }, sensor: SENSOR, pin: '2468' });
  return services;
}
