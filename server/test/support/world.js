import { randomUUID } from 'node:crypto';
import { createGym } from '../../src/gyms/gyms.js';
import { bearer, clientFor } from './client.js';
import { sessionOn } from './sessions.js';

export const PASSWORD = 'correct horse battery';
export const uniqueName = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}`;

export const FUNCTIONS = [
  { name: 'Chest press', muscleGroup: 'chest' },
  { name: 'Seated row', muscleGroup: 'back' },
];

/** Makes gyms, people and tablets as real use does. Each person and tablet is also a client. */
export function worldAt(origin, database) {
  const anyone = clientFor(origin);

  async function signIn(id, password = PASSWORD) {
    const { token, user } = await anyone.post('/auth/login', { id, password });
    return { ...user, token, ...clientFor(origin, bearer(token)) };
  }

  async function newPerson(name = 'Ana Souza') {
    const loginId = uniqueName('person');
    const email = `${loginId}@example.com`;
    await anyone.post('/users', { loginId, name, email, password: PASSWORD });
    return { ...(await signIn(loginId)), email };
  }

  async function enrol(admin, machine) {
    const { id, token } = await admin.post('/tablets', { machineId: machine.id });
    const client = clientFor(origin, { 'x-tablet-token': token });
    const tryLogIn = ({ loginId }, password = PASSWORD) =>
      client.send('POST', '/auth/login', { id: loginId, password, tabletId: id });
    const logIn = ({ loginId }) =>
      client.post('/auth/login', { id: loginId, password: PASSWORD, tabletId: id });

    return {
      ...client,
      id,
      token,
      machine,
      tryLogIn,
      logIn,
      showCode: () => client.post('/challenges', { tabletId: id }),
      upload: (session, workoutToken) =>
        client.send('POST', '/sessions', session, workoutToken && bearer(workoutToken)),

      /** Logs in, unless `person` is null, and uploads one workout. */
      async train(person, fields) {
        const session = sessionOn(machine, fields);
        await client.post('/sessions', session, person && bearer((await logIn(person)).token));
        return session;
      },
    };
  }

  async function newGym({ name = 'Northside Strength', timeZone = 'UTC' } = {}) {
    const adminEmail = `${uniqueName('admin')}@example.com`;
    const details = { name, code: uniqueName('gym'), timeZone, adminEmail, password: PASSWORD };
    const { gym } = await createGym({ ...database, now: Date.now }, details);
    const admin = { ...(await signIn(adminEmail)), email: adminEmail };

    async function invite(person, terms) {
      await admin.put(`/gyms/${gym.id}/members/${person.id}`, { active: true, ...terms });
      return person;
    }
    async function setMember(person, terms) {
      await (await invite(person, terms)).put(`/me/gyms/${gym.id}`);
      return person;
    }
    let machineCount = 0;
    const newMachine = (machineName = `Press ${String(++machineCount).padStart(2, '0')}`) =>
      admin.post('/machines', { gymId: gym.id, name: machineName, functions: FUNCTIONS });

    return {
      ...gym,
      admin,
      invite,
      setMember,
      newMachine,
      newMember: async (role = 'student') => setMember(await newPerson(), { role }),
      newTablet: async (machine) => enrol(admin, machine ?? (await newMachine())),
    };
  }

  /** The usual start: a gym, one member and one tablet. */
  async function newStation(gymDetails) {
    const gym = await newGym(gymDetails);
    return { gym, ana: await gym.newMember(), tablet: await gym.newTablet() };
  }

  return { origin, anyone, signIn, newPerson, newGym, newStation };
}

export const scan = (person, { id, nonce }) =>
  person.send('POST', `/challenges/${id}/confirm`, { nonce });
