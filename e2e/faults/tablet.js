import { randomBytes, randomUUID } from 'node:crypto';
import { request } from '../../tablet/services/api/http.js';
import { createChallenge, readChallenge } from '../../tablet/services/api/loginApi.js';
import { createRecords } from '../../tablet/services/records.js';
import { createSessions } from '../../tablet/services/sessions/createSessions.js';
import { createStation } from '../../tablet/services/station/createStation.js';
import { createVisit } from '../../tablet/services/visit/createVisit.js';
import { mount } from './disk.js';

const NEW_MACHINE = {
  name: 'Cable tower',
  functions: [
    { name: 'Pulldown', muscleGroup: 'back' },
    { name: 'Pushdown', muscleGroup: 'arms' },
  ],
};

const randomHex = (bytes) => randomBytes(bytes).toString('hex');

/** One launch of the tablet's real services, with no screen. Call `load()` first. */
export function launchTablet(disk) {
  const power = mount(disk);
  const records = createRecords(power.storage);
  const secrets = createRecords(power.secretStorage);
  const problems = [];
  const station = createStation({ records, secrets, newId: randomUUID, randomHex });
  const visit = createVisit({ station });
  const onProblem = (message) => problems.push(message);
  const sessions = createSessions({ records, secrets, station, visit, onProblem });

  async function load() {
    await station.load();
    await sessions.load();
  }

  /** Wipes the tablet and enrols it in the admin's gym, on `machine` or a new one. */
  async function enrol(admin, machine = NEW_MACHINE) {
    await station.reset();
    await station.enrol({ admin, machine, sensor: { id: 's', name: 'DFS-0001' }, pin: '1234' });
  }

  /** Begins a visit: by QR code with a person's account token, or anonymously with none. */
  async function admit(accountToken) {
    visit.end();
    if (!accountToken) return visit.begin();
    const connection = station.connection();
    const { id, qrText } = await createChallenge(connection);
    const nonce = new URLSearchParams(new URL(qrText).hash).get('nonce');
    const phone = { serverUrl: connection.serverUrl, token: accountToken };
    await request(phone, 'POST', `/challenges/${id}/confirm`, { nonce });
    visit.begin(await readChallenge(connection, id));
  }

  /** Who and what a workout that began now would be filed under. */
  function identify(functionIndex = 0) {
    const { config, machine } = station.getState();
    const { id: functionId, muscleGroup } = machine.functions[functionIndex];
    const userId = visit.getState().visitor.user?.id ?? null;
    const { gymId, machineId } = config;
    return { id: randomUUID(), gymId, machineId, functionId, muscleGroup, userId };
  }

  const save = (session) => sessions.save(session, visit.getState().visitor.token);

  return { power, station, visit, sessions, problems, load, enrol, admit, identify, save };
}
