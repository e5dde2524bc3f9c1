import { having, request } from './http.js';

export const lookUpGym = (connection, code) =>
  having('id', request(connection, 'POST', '/gyms/lookup', { code }));

export const logInAccount = (connection, { email, password }) =>
  having('token', request(connection, 'POST', '/auth/login', { id: email, password }));

export const logOutAccount = (connection) => request(connection, 'POST', '/auth/logout', {});

export async function listMachines(connection, gymId, cursor) {
  const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  const page = await having('items', request(connection, 'GET', `/gyms/${gymId}/machines${query}`));
  const later = page.nextCursor ? await listMachines(connection, gymId, page.nextCursor) : [];
  return [...page.items, ...later];
}

/** A gym that has named no language or unit has English and kilograms. */
export const withGym = (machine) => ({
  ...machine,
  gym: machine.gym ?? { name: machine.gymName, language: 'en', weightUnit: 'kg' },
});

const requestMachine = (...call) => having('functions', request(...call)).then(withGym);

// A gym's own app may choose these ids.
const machinePath = (id) => `/machines/${encodeURIComponent(id)}`;
const functionPath = (machineId, id) =>
  `${machinePath(machineId)}/functions/${encodeURIComponent(id)}`;

export const createMachine = (connection, machine) =>
  requestMachine(connection, 'POST', '/machines', machine);

export const readMachine = (connection, id) => requestMachine(connection, 'GET', machinePath(id));

export const renameMachine = (connection, id, name) =>
  requestMachine(connection, 'PATCH', machinePath(id), { name });

export const addFunction = (connection, machineId, machineFunction) =>
  requestMachine(connection, 'POST', `${machinePath(machineId)}/functions`, machineFunction);

export const changeFunction = (connection, machineId, { id, ...changes }) =>
  requestMachine(connection, 'PATCH', functionPath(machineId, id), changes);

export const removeFunction = (connection, machineId, id) =>
  requestMachine(connection, 'DELETE', functionPath(machineId, id));

export function uploadCalibration(connection, { machineId, ...calibration }) {
  const path = `/calibrations/${encodeURIComponent(machineId)}`;
  const sentAt = new Date().toISOString();
  return having('machineId', request(connection, 'PUT', path, { ...calibration, sentAt }));
}

export const createTablet = (connection, tablet) =>
  having('token', request(connection, 'POST', '/tablets', tablet));

export const sendReport = (connection, report) =>
  request(connection, 'PUT', `/tablets/${connection.tabletId}/report`, report);

export const retireTablet = (connection) =>
  request(connection, 'DELETE', `/tablets/${connection.tabletId}`);
