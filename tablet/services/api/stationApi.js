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

export const createMachine = (connection, machine) =>
  having('functions', request(connection, 'POST', '/machines', machine));

export const readMachine = (connection, id) =>
  having('functions', request(connection, 'GET', `/machines/${id}`));

export const updateMachine = (connection, { id, name, functions }) =>
  having('functions', request(connection, 'PUT', `/machines/${id}`, { name, functions }));

export const uploadCalibration = (connection, calibration) =>
  having(
    'machineId',
    request(connection, 'PUT', `/calibrations/${calibration.machineId}`, calibration),
  );

export const createTablet = (connection, machineId) =>
  having('token', request(connection, 'POST', '/tablets', { machineId }));
