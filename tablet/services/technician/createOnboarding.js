import { listMachines } from '../api/stationApi.js';
import { signInAdmin } from '../station/signInAdmin.js';
import { createStore } from '../store.js';

/** A machine that is taken over already has its functions. */
export function onboardingStepsFor({ machineId, secondFunction }) {
  const functionSteps = secondFunction ? ['firstFunction', 'secondFunction'] : ['firstFunction'];
  return ['gym', 'machine', ...(machineId ? [] : functionSteps), 'pin', 'sensor'];
}

function machineOf({ machineId, machineName, firstFunction, secondFunction }) {
  if (machineId) return { id: machineId };
  return { name: machineName, functions: [firstFunction, secondFunction].filter(Boolean) };
}

/** The admin's way through onboarding. Nothing is stored, or made on the server, until `finish`. */
export function createOnboarding({ technician }) {
  // `returnReason` is why it has gone back to this step: 'timed_out' or 'name_taken'.
  const { getState, setState, subscribe } = createStore({
    step: 'gym',
    answers: {},
    admin: null,
    returnReason: null,
  });
  const answersWith = (values) => ({ ...getState().answers, ...values });

  function move(by, values) {
    const answers = answersWith(values);
    const steps = onboardingStepsFor(answers);
    setState({ answers, step: steps[steps.indexOf(getState().step) + by], returnReason: null });
  }

  async function signIn({ password, ...gymAnswers }) {
    const admin = await signInAdmin({ ...gymAnswers, password });
    const { admin: earlierAdmin, answers } = getState();
    earlierAdmin?.signOut();
    setState({ admin });
    const isStillOffered = admin.machines.some(({ id }) => id === answers.machineId);
    move(+1, { ...gymAnswers, machineId: isStillOffered ? answers.machineId : '' });
  }

  async function finish({ sensor }) {
    const { admin, answers } = getState();
    const enrolment = { admin, machine: machineOf(answers), sensor, pin: answers.pin };
    try {
      await technician.finishOnboarding(enrolment);
      setState({ step: 'done', answers: { machineId: answers.machineId }, admin: null });
    } catch (error) {
      if (error.code !== 'machine_name_taken') throw error;
      const machines = await listMachines(admin.connection, admin.gym.id);
      setState({ step: 'machine', admin: { ...admin, machines }, returnReason: 'name_taken' });
    }
  }

  /** For a tablet left alone: whoever comes next finds nothing of the admin's. */
  function timeOut() {
    const { step, admin } = getState();
    if (step === 'done') technician.close();
    if (!admin) return;
    admin.signOut();
    const answers = answersWith({ email: '', pin: '', pinAgain: '' });
    setState({ step: 'gym', answers, admin: null, returnReason: 'timed_out' });
  }

  return {
    getState,
    subscribe,
    signIn,
    finish,
    timeOut,
    next: (values) => move(+1, values),
    back: (values) => move(-1, values),
    removeSecondFunction: () =>
      setState({ step: 'firstFunction', answers: answersWith({ secondFunction: null }) }),
  };
}
