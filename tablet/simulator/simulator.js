import { scriptSet } from '@gym-station/core/simulation';
import { createSensorLink } from '../services/sensor/sensorLink.js';
import { createStore } from '../services/store.js';
import { createMachines, FACTORY_HARDWARE } from './machine.js';
import { installNetworkSwitch } from './network.js';
import { createSimulatedRadio, DEMO_SENSOR, NEXT_SENSOR } from './radio.js';

export const SENSORS = [DEMO_SENSOR, NEXT_SENSOR];

const SETTINGS_KEY = 'simulator.settings';

/**
 * Everything around the tablet that the demo pretends: two machines, the radio and the Wi-Fi.
 * Its state is the `machine` that the controls work, and that machine's `sensor`.
 */
export function createSimulator() {
  // The next one has another scale, so that a calibration used with the wrong sensor shows.
  const machines = createMachines([FACTORY_HARDWARE, { ...FACTORY_HARDWARE, cmPerCount: 0.05 }]);
  const bySensorId = Object.fromEntries(SENSORS.map(({ id }, at) => [id, machines[at]]));
  const radio = createSimulatedRadio(bySensorId);
  const network = installNetworkSwitch();
  keepAcrossReloads({ machines, radio, network });

  const standingAt = (sensor) => ({ sensor, machine: bySensorId[sensor.id] });
  const store = createStore(standingAt(DEMO_SENSOR));
  const machine = () => store.getState().machine;

  /** A `reversed` function moves the encoder the other way. */
  function play({ cmAt, ...motion }, { reversed }) {
    machine().setReversed(reversed);
    return machine().handle.play({ ...motion, cmAt: (atMs) => cmAt(atMs) * (reversed ? -1 : 1) });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    sensorLink: createSensorLink(radio),
    radio,
    network,
    walkTo: (sensorName) =>
      store.setState(standingAt(SENSORS.find(({ name }) => name === sensorName))),
    play,
    playSet: (set) => play(scriptSet(set), set),
    moveTo: (cm) => machine().handle.moveTo(cm),
    setWeightKg: (kg) => machine().setWeightKg(kg),
    setLoadCell: (isOn) => machine().setLoadCell(isOn),
    setPower: (isOn) => machine().setPower(isOn),
    setHardware: (changes) => machine().setHardware(changes),
    dropOut: (ms) => machine().dropOut(ms),
    glitch: (jump) => machine().glitch(jump),
    setBluetooth: radio.setBluetooth,
    setNetwork: network.setNetwork,
  };
}

/** A reload stands for restarting the app, which changes none of these. */
function keepAcrossReloads({ machines, radio, network }) {
  const saved = JSON.parse(localStorage.getItem(SETTINGS_KEY));
  if (saved) {
    machines.forEach((machine, position) => machine.setHardware(saved.hardware[position]));
    radio.setBluetooth(saved.bluetooth);
    network.setNetwork(saved.isOnline);
  }

  function save() {
    const hardware = machines.map((machine) => machine.getState().hardware);
    const settings = { hardware, ...radio.getState(), ...network.getState() };
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }
  [...machines, radio, network].forEach((part) => part.subscribe(save));
}
