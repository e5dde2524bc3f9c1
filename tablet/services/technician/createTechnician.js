import { PIN_LOCKOUT } from '@gym-station/core/limits';
import { createLockout } from '../lockout.js';
import { signInAdmin } from '../station/signInAdmin.js';
import { createStore } from '../store.js';

const CLOSED = { screen: null, afterCalibration: null };

/** The screens that members never see, and the PIN that guards them. */
export function createTechnician({ records, station }) {
  const { getState, setState, subscribe } = createStore(CLOSED);
  const lockout = createLockout({ records, key: 'lockout.pin', ...PIN_LOCKOUT });
  const close = () => setState(CLOSED);

  /** Does `job` on the word of this gym's admin, who is signed out again whatever happens. */
  async function asAdmin({ email, password }, job) {
    const { serverUrl, gymId, gymName } = station.getState().config;
    const gym = { id: gymId, name: gymName };
    const admin = await signInAdmin({ serverUrl, gym, email, password });
    try {
      await job(admin);
    } finally {
      await admin.signOut();
    }
  }

  async function letIn() {
    await lockout.recordSuccess();
    if (getState().screen === 'Pin') setState({ screen: 'Admin' });
  }

  return {
    getState,
    subscribe,
    lockout,
    load: lockout.load,
    close,

    askForPin: () => setState({ screen: 'Pin' }),

    /** The right `pin` opens the Admin menu. On a locked pad an entry counts for nothing. */
    async unlock(pin) {
      const matches = await station.matchesPin(pin);
      if (lockout.getState().remainingMs > 0) return;
      await (matches ? letIn() : lockout.recordFailure());
    },

    async replacePin({ email, password, pin }) {
      await asAdmin({ email, password }, () => station.setPin(pin));
      await letIn();
    },

    /** Onboarding stays on screen once the tablet is enrolled, to offer calibration. */
    async finishOnboarding(enrolment) {
      setState({ screen: 'Onboarding' });
      await station.enrol(enrolment);
      await lockout.recordSuccess();
    },

    enrolAgain: (credentials) => asAdmin(credentials, station.enrolAgain),

    openCalibration() {
      const afterCalibration = getState().screen === 'Admin' ? 'Admin' : null;
      setState({ screen: 'Calibration', afterCalibration });
    },

    leaveCalibration: () => setState({ ...CLOSED, screen: getState().afterCalibration }),

    async resetTablet() {
      await station.reset();
      close();
    },
  };
}
