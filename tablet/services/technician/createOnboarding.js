import { signInAdmin } from '../station/signInAdmin.js';
import { createStore } from '../store.js';

const NEW_MACHINE_STEPS = ['gym', 'machine', 'functions', 'pin', 'sensor'];

/** A machine that is taken over already has its functions. */
export const onboardingStepsFor = ({ machineId }) =>
  NEW_MACHINE_STEPS.filter((step) => step !== 'functions' || !machineId);

/** The admin's way through onboarding. Nothing is stored, or made on the server, until `finish`. */
export function createOnboarding({ technician }) {
  const { getState, setState, subscribe } = createStore({
    step: 'gym',
    answers: {},
    admin: null,
    hasTimedOut: false,
  });

  function move(by, values) {
    const answers = { ...getState().answers, ...values };
    const steps = onboardingStepsFor(answers);
    setState({ answers, step: steps[steps.indexOf(getState().step) + by] });
  }

  async function signIn({ password, ...gymAnswers }) {
    const admin = await signInAdmin({ ...gymAnswers, password });
    const { admin: earlierAdmin, answers } = getState();
    earlierAdmin?.signOut();
    setState({ admin, hasTimedOut: false });
    const isStillOffered = admin.machines.some(({ id }) => id === answers.machineId);
    move(+1, { ...gymAnswers, machineId: isStillOffered ? answers.machineId : '' });
  }

  async function finish({ sensor }) {
    const { admin, answers } = getState();
    const { machineId, machineName, functions, pin } = answers;
    const machine = machineId ? { id: machineId } : { name: machineName, functions };
    await technician.finishOnboarding({ admin, machine, sensor, pin });
    setState({ step: 'done', answers: {}, admin: null });
  }

  /** For a tablet left alone: whoever comes next must not find an admin signed in. */
  function timeOut() {
    const { step, admin } = getState();
    if (step === 'done') technician.close();
    if (!admin) return;
    admin.signOut();
    setState({ step: 'gym', admin: null, hasTimedOut: true });
  }

  const next = (values) => move(+1, values);
  const back = (values) => move(-1, values);
  return { getState, subscribe, signIn, next, back, finish, timeOut };
}
