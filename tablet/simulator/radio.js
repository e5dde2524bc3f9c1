import { createStore } from '../services/store.js';

export const DEMO_SENSOR = { id: 'C4:7F:51:00:7A:21', name: 'DFS-7A21' };

const NEIGHBOURS = [
  { id: 'C4:7F:51:00:3C:09', name: 'DFS-3C09', rssi: -74 },
  { id: 'C4:7F:51:00:B5:E4', name: 'DFS-B5E4', rssi: -88 },
];
const OWN_RSSI = -46;
const ADVERTISE_MS = 100;
const OBSTACLES = { on: null, off: 'bluetooth_off', denied: 'denied' };

/**
 * A radio for `createSensorLink` that reaches the simulated machine. Like Android's, it says
 * nothing when the sensor loses power. The neighbours can be seen but not joined, as if each had
 * its own tablet.
 */
export function createSimulatedRadio(machine) {
  const store = createStore({ bluetooth: 'on' });
  const obstacle = () => OBSTACLES[store.getState().bluetooth];
  const onBlocked = (listener) => store.subscribe(() => obstacle() && listener(obstacle()));

  function scan({ onDevice, onFailure }) {
    const timer = setInterval(() => {
      NEIGHBOURS.forEach((neighbour) => onDevice(neighbour));
      if (machine.getState().hasPower) onDevice({ ...DEMO_SENSOR, rssi: OWN_RSSI });
    }, ADVERTISE_MS);
    const stopWatching = onBlocked(onFailure);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }

  function open(id, { timeoutMs, onEncoderFrame, onLoadFrame, onLoss }) {
    const timeout = setTimeout(onLoss, timeoutMs);
    let link = 'dialling';
    const stopWatchingRadio = onBlocked(() => onLoss());
    const stopWatchingPower = machine.subscribe(() => {
      if (link === 'up' && !machine.getState().hasPower) link = 'dead';
    });
    const stopFrames = machine.onFrames(({ encoder, load }) => {
      if (id !== DEMO_SENSOR.id || link === 'dead' || obstacle()) return;
      if (link === 'dialling') clearTimeout(timeout);
      link = 'up';
      if (load !== null) onLoadFrame(load);
      onEncoderFrame(encoder);
    });
    return () => {
      clearTimeout(timeout);
      stopWatchingRadio();
      stopWatchingPower();
      stopFrames();
    };
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setBluetooth: (bluetooth) => store.setState({ bluetooth }),
    askPermission: async () => {},
    findObstacle: async () => obstacle(),
    scan,
    canRedial: () => true,
    open,
  };
}
