import { randomBytes, randomUUID } from 'node:crypto';
import { readTranslations } from '../../server/src/translations.js';
import { request } from '../../tablet/services/api/http.js';
import { createChallenge, readChallenge } from '../../tablet/services/api/loginApi.js';
import { createLocale } from '../../tablet/services/locale/createLocale.js';
import { withWaitingWorkouts } from '../../tablet/services/login/waitingWorkouts.js';
import { createRecords } from '../../tablet/services/records.js';
import { createSessions } from '../../tablet/services/sessions/createSessions.js';
import { createStation } from '../../tablet/services/station/createStation.js';
import { createVisit } from '../../tablet/services/visit/createVisit.js';
import { mount } from './disk.js';

const translations = readTranslations();

const newMachine = () => ({
  name: `Cable tower ${randomHex(4)}`,
  functions: [
    { name: 'Pulldown', muscleGroup: 'back' },
    { name: 'Pushdown', muscleGroup: 'arms' },
  ],
});

const randomHex = (bytes) => randomBytes(bytes).toString('hex');

/** One launch of the tablet's real services, with no screen. Call `load()` first. */
export function launchTablet(disk) {
  const power = mount(disk);
  const records = createRecords(power.storage);
  const secrets = createRecords(power.secretStorage);
  const copies = createRecords(power.fileStorage);
  const station = createStation({ records, secrets, newId: randomUUID, randomHex });
  const visit = createVisit({ station });
  const locale = createLocale({ translations, deviceLanguages: () => [], station, visit });
  const messagesShown = new Set();
  const toast = {
    error(message) {
      messagesShown.add(message);
      return () => messagesShown.delete(message);
    },
  };
  const stores = { records, copies, secrets };
  const sessions = createSessions({ ...stores, station, visit, locale, toast, reportError() {} });

  async function load() {
    await station.load();
    await sessions.load();
  }

  /** Wipes the tablet and enrols it in the admin's gym, on `machine` or a new one. */
  async function enrol(admin, machine = newMachine()) {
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
    const login = await readChallenge(connection, id);
    const { machineId } = station.getState().config;
    visit.begin(withWaitingWorkouts(login, sessions.getState().entries, machineId));
  }

  /** Who and what a workout that began now would be filed under. */
  function identify(functionIndex = 0) {
    const { config, machine } = station.getState();
    const { id: functionId, muscleGroup } = machine.functions[functionIndex];
    const userId = visit.getState().visitor.user?.id ?? null;
    const { gymId, machineId } = config;
    return { id: randomUUID(), gymId, machineId, functionId, muscleGroup, userId };
  }

  const save = (session, options) =>
    sessions.save(session, visit.getState().visitor.token, options);

  return { power, station, visit, sessions, messagesShown, load, enrol, admit, identify, save };
}
