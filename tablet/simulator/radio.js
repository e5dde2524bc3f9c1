import { createStore } from '../services/store.js';

export const DEMO_SENSOR = { id: 'C4:7F:51:00:7A:21', name: 'DFS-7A21' };
export const NEXT_SENSOR = { id: 'C4:7F:51:00:3C:09', name: 'DFS-3C09' };
// It can be seen but not joined, as if it were at the edge of the radio's reach.
const FAR_SENSOR = { id: 'C4:7F:51:00:B5:E4', name: 'DFS-B5E4' };

const IN_SIGHT = [
  { ...DEMO_SENSOR, rssi: -46 },
  { ...NEXT_SENSOR, rssi: -74 },
  { ...FAR_SENSOR, rssi: -88 },
];
const ADVERTISE_MS = 100;
const OBSTACLES = { on: null, off: 'bluetooth_off', denied: 'denied' };

/**
 * A radio for `createSensorLink` that reaches `machines`, given by their sensors' ids. Like
 * Android's, it says nothing when a sensor loses power.
 */
export function createSimulatedRadio(machines) {
  const store = createStore({ bluetooth: 'on' });
  const obstacle = () => OBSTACLES[store.getState().bluetooth];
  const onBlocked = (listener) => store.subscribe(() => obstacle() && listener(obstacle()));

  function scan({ onDevice, onFailure }) {
    const hasPower = ({ id }) => machines[id]?.getState().hasPower ?? true;
    const advertise = () => IN_SIGHT.filter(hasPower).forEach((sensor) => onDevice(sensor));
    const timer = setInterval(advertise, ADVERTISE_MS);
    const stopWatching = onBlocked(onFailure);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }

  function open(id, { timeoutMs, onEncoderFrame, onLoadFrame, onLoss }) {
    const timeout = setTimeout(onLoss, timeoutMs);
    const machine = machines[id];
    if (!machine) return () => clearTimeout(timeout);

    let link = 'dialling';
    const stopWatchingRadio = onBlocked(() => onLoss());
    const stopWatchingPower = machine.subscribe(() => {
      if (link === 'up' && !machine.getState().hasPower) link = 'dead';
    });
    const stopFrames = machine.onFrames(({ encoder, load }) => {
      if (link === 'dead' || obstacle()) return;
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
