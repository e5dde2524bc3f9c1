import { scriptSet } from '@gym-station/core/simulation';
import { createSensorLink } from '../services/sensor/sensorLink.js';
import { createMachine } from './machine.js';
import { installNetworkSwitch } from './network.js';
import { createSimulatedRadio } from './radio.js';

const SETTINGS_KEY = 'simulator.settings';

/** Everything around the tablet that the demo pretends: the machine, the radio and the Wi-Fi. */
export function createSimulator() {
  const machine = createMachine();
  const radio = createSimulatedRadio(machine);
  const network = installNetworkSwitch();
  keepAcrossReloads({ machine, radio, network });

  /** A `reversed` function moves the encoder the other way. */
  const play = ({ cmAt, ...motion }, { reversed }) =>
    machine.handle.play({ ...motion, cmAt: (elapsedMs) => cmAt(elapsedMs) * (reversed ? -1 : 1) });

  return {
    sensorLink: createSensorLink(radio),
    machine,
    radio,
    network,
    play,
    playSet: (set) => play(scriptSet(set), set),
    moveTo: machine.handle.moveTo,
    setWeightKg: machine.setWeightKg,
    setLoadCell: machine.setLoadCell,
    setPower: machine.setPower,
    setHardware: machine.setHardware,
    setBluetooth: radio.setBluetooth,
    setNetwork: network.setNetwork,
  };
}

/** A reload stands for restarting the app, which changes none of these. */
function keepAcrossReloads({ machine, radio, network }) {
  const saved = JSON.parse(localStorage.getItem(SETTINGS_KEY));
  if (saved) {
    machine.setHardware(saved.hardware);
    radio.setBluetooth(saved.bluetooth);
    network.setNetwork(saved.isOnline);
  }

  function save() {
    const { hardware } = machine.getState();
    const settings = { hardware, ...radio.getState(), ...network.getState() };
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }
  [machine, radio, network].forEach((part) => part.subscribe(save));
}
