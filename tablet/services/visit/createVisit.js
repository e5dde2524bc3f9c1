import { createStore } from '../store.js';

const NOBODY = { visitor: null, machineFunction: null };
const ANONYMOUS = { user: null, token: null, lastSessions: [] };

/** Who is at the machine and which function they chose. In memory only, so no restart keeps it. */
export function createVisit({ station }) {
  const { getState, setState, subscribe } = createStore(NOBODY);

  /** Takes a login's answer, or nothing for an anonymous visit. The first to begin stays. */
  function begin({ user, token, lastSessions = [] } = ANONYMOUS) {
    if (getState().visitor) return;
    const { functions } = station.getState().machine;
    setState({
      visitor: { user: user && { id: user.id, name: user.name }, token, lastSessions },
      machineFunction: functions.length === 1 ? functions[0] : null,
    });
  }

  return {
    getState,
    subscribe,
    begin,
    chooseFunction: (machineFunction) => setState({ machineFunction }),
    end: () => setState(NOBODY),
  };
}
