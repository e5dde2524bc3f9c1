import { PIN_LOCKOUT } from '@gym-station/core/limits';
import { createLockout } from '../lockout.js';
import { signInAdmin } from '../station/signInAdmin.js';
import { StationError } from '../station/StationError.js';
import { createStore } from '../store.js';
import { createCalibrator } from './createCalibrator.js';

/** The screens that members never see, and the PIN that guards them. */
export function createTechnician({ records, station, sensorLink }) {
  const { getState, setState, subscribe } = createStore({ screen: null, calibrator: null });
  const lockout = createLockout({ records, key: 'lockout.pin', ...PIN_LOCKOUT });
  const close = () => setState({ screen: null });
  let afterCalibration = null;

  /** Does `job` on the word of this gym's admin, who is signed out again whatever happens. */
  async function asAdmin({ email, password }, job) {
    const { config, machine } = station.getState();
    const gym = { id: config.gymId, name: machine.gym.name };
    const admin = await signInAdmin({ serverUrl: config.serverUrl, gym, email, password });
    try {
      await job(admin);
    } finally {
      await admin.signOut();
    }
  }

  async function grantAccess() {
    await lockout.recordSuccess();
    const { screen, calibrator } = getState();
    if (screen === 'Pin') setState({ screen: calibrator ? 'Calibration' : 'Admin' });
  }

  /** Resolves once `sensor` streams. Rejects if the attempt to reach it fails. */
  function verifySensor(sensor) {
    sensorLink.connect(sensor);
    return new Promise((resolve, reject) => {
      const stop = sensorLink.onState(decide);
      function decide({ status }) {
        if (status === 'scanning') return;
        stop();
        if (status === 'connected') resolve();
        else reject(new StationError('sensor_silent', { sensor: sensor.name }));
      }
      decide(sensorLink.getState());
    });
  }

  function endCalibration(screen) {
    getState().calibrator?.stop();
    setState({ screen, calibrator: null });
  }

  return {
    getState,
    subscribe,
    lockout,
    load: lockout.load,
    close,
    verifySensor,

    askForPin: () => setState({ screen: 'Pin' }),

    /** The right `pin` opens the Admin menu. On a locked pad an entry counts for nothing. */
    async unlock(pin) {
      const matches = await station.matchesPin(pin);
      if (lockout.getState().remainingMs > 0) return;
      await (matches ? grantAccess() : lockout.recordFailure());
    },

    async replacePin({ email, password, pin }) {
      await asAdmin({ email, password }, () => station.setPin(pin));
      await grantAccess();
    },

    /** Onboarding stays on screen once the tablet is enrolled, to offer calibration. */
    async finishOnboarding(enrolment) {
      await verifySensor(enrolment.sensor);
      setState({ screen: 'Onboarding' });
      await station.enrol(enrolment);
      await lockout.recordSuccess();
    },

    enrolAgain: (credentials) => asAdmin(credentials, station.enrolAgain),

    openCalibration() {
      const { screen, calibrator } = getState();
      if (calibrator) return;
      afterCalibration = screen === 'Admin' ? 'Admin' : null;
      setState({ screen: 'Calibration', calibrator: createCalibrator({ sensorLink, station }) });
    },

    leaveCalibration: () => endCalibration(afterCalibration),

    /** For a calibration left alone, as when a weight is fetched: its readings wait behind the PIN. */
    pauseCalibration() {
      if (!getState().calibrator.getState().tare) return endCalibration(null);
      afterCalibration = 'Admin';
      return setState({ screen: 'Pin' });
    },

    async resetTablet() {
      await station.reset();
      close();
    },
  };
}
