import { useSensorState } from '../../../hooks/useSensorState.js';
import { Chip } from '../Chip.jsx';
import { isBlocked } from './BluetoothBlocked.jsx';

function lookOf({ status, retryCount }) {
  if (status === 'connected') return { tone: 'success', label: 'Connected' };
  if (status === 'lost') return { tone: 'warning', label: `Connection lost · retry ${retryCount}` };
  if (isBlocked(status)) return { tone: 'error', label: 'No Bluetooth' };
  return { tone: 'info', icon: 'bluetooth', label: 'Scanning…' };
}

/** The state of the link to the sensor. */
export function SensorChip({ large }) {
  return <Chip large={large} {...lookOf(useSensorState())} />;
}
