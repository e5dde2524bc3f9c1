import { version as appVersion } from '../package.json';
import { alerts } from './native/alerts.js';
import { onForeground } from './native/appState.js';
import { reportError } from './native/crashReports';
import { deviceLanguages } from './native/deviceLanguages.js';
import { fileStorage } from './native/fileStorage';
import { onNetworkFound } from './native/network.js';
import { newId, randomHex } from './native/random.js';
import { secretStorage } from './native/secrets';
import { storage } from './native/storage.js';
import { createRecords } from './records.js';
import { rehearse } from './rehearse.js';
import { createLocale } from './locale/createLocale.js';
import { translations } from './locale/translations.js';
import { createLogin } from './login/createLogin.js';
import { followPairedSensor } from './sensor/pairedSensor.js';
import { createSessions } from './sessions/createSessions.js';
import { startCheckIns } from './station/checkIns.js';
import { createStation } from './station/createStation.js';
import { createTechnician } from './technician/createTechnician.js';
import { toast } from './toast.js';
import { createCoach } from './training/createCoach.js';
import { createTraining } from './training/createTraining.js';
import { createVisit } from './visit/createVisit.js';

// Splash has been drawn by then, and is waiting for the sensor.
const REHEARSE_AFTER_MS = 500;

/** Builds every service of the app around a sensor link, real or simulated. */
export function createServices({ sensorLink }) {
  const records = createRecords(storage);
  const secrets = createRecords(secretStorage);
  const copies = createRecords(fileStorage);

  const station = createStation({ records, secrets, newId, randomHex });
  const technician = createTechnician({ records, station, sensorLink });
  const visit = createVisit({ station });
  const locale = createLocale({ translations, deviceLanguages, station, visit });
  const sessions = createSessions({
    records,
    copies,
    secrets,
    station,
    visit,
    locale,
    toast,
    reportError,
  });
  const login = createLogin({ records, station, visit, sessions, locale });
  const coach = createCoach({ alerts, visit, locale });
  const training = createTraining({ sensorLink, station, visit, sessions, coach, locale, newId });
  const connectPairedSensor = followPairedSensor({ station, visit, sensorLink });

  async function start() {
    await station.load();
    await Promise.all([technician.load(), login.load(), sessions.load()]);
    const { checkIn } = startCheckIns({ station, sensorLink, sessions, visit, appVersion });

    function tryServerAgain() {
      sessions.upload();
      login.renewCode();
      checkIn();
    }
    onNetworkFound(tryServerAgain);
    onForeground(tryServerAgain);
    setTimeout(() => rehearse(locale.getState()), REHEARSE_AFTER_MS);
  }

  // Android can mount the app anew in a runtime that lives on. A second start would take the
  // workout under way for one that a kill had interrupted.
  let starting = null;
  function load() {
    starting ??= start().catch((error) => {
      starting = null;
      throw error;
    });
    return starting;
  }

  /** After a screen throws. Ending the visit closes and saves a workout under way. */
  function recover(error) {
    technician.close();
    visit.end();
    toast.error(locale.getState().t('common.recovered'));
    reportError(error);
  }

  return {
    sensorLink,
    station,
    technician,
    visit,
    locale,
    login,
    sessions,
    coach,
    training,
    connectPairedSensor,
    load,
    recover,
  };
}
