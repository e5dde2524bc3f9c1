import { createStore } from '../store.js';

const NOBODY = { visitor: null, machineFunction: null };

const visitorFrom = ({ user = null, token = null, ...login }) => ({
  user: user && {
    id: user.id,
    name: user.name,
    language: user.language ?? null,
    weightUnit: user.weightUnit ?? null,
  },
  token,
  lastSessions: login.lastSessions ?? [],
  plans: login.plans ?? [],
  records: login.records ?? [],
  knownLoadsKg: login.knownLoadsKg ?? [],
});

const onlyOneOf = (functions) => (functions.length === 1 ? functions[0] : null);

/** Who is at the machine and which function they chose. In memory only, so no restart keeps it. */
export function createVisit({ station }) {
  const { getState, setState, subscribe } = createStore(NOBODY);
  let keptFunction = null;

  /** Takes a login's answer, or nothing for an anonymous visit. False if someone else has begun. */
  function begin(login = {}) {
    if (getState().visitor) return false;
    keptFunction = null;
    const machineFunction = onlyOneOf(station.getState().machine.functions);
    setState({ visitor: visitorFrom(login), machineFunction });
    return true;
  }

  station.subscribe(({ machine }) => {
    const { visitor, machineFunction: chosen } = getState();
    if (!visitor || !machine || (chosen && chosen === keptFunction)) return;
    const { functions } = machine;
    const offered = functions.find(({ id }) => id === chosen?.id) ?? onlyOneOf(functions);
    // A new object opens a new Setup, so an equal one must not replace it.
    if (JSON.stringify(offered) !== JSON.stringify(chosen)) setState({ machineFunction: offered });
  });

  return {
    getState,
    subscribe,
    begin,
    chooseFunction: (machineFunction) => setState({ machineFunction }),

    /** Until its workout starts, the chosen function follows the gym's edits. */
    keepFunction() {
      keptFunction = getState().machineFunction;
    },

    /** For "Not me": a new visitor with nothing of the last one's, at the same function. */
    continueAnonymously() {
      if (getState().visitor) setState({ visitor: visitorFrom({}) });
    },

    end: () => setState(NOBODY),
  };
}
