import { useLocale } from '../../../hooks/useLocale.js';
import { useSensorState } from '../../../hooks/useSensorState.js';
import { Chip } from '../Chip.jsx';
import { isBlocked } from './BluetoothBlocked.jsx';

function lookOf({ status, retryCount }, { t }) {
  if (status === 'connected') return { tone: 'success', label: t('technician.link.connected') };
  if (status === 'lost')
    return { tone: 'warning', label: t('technician.link.lost', { retryCount }) };
  if (isBlocked(status)) return { tone: 'error', label: t('technician.link.blocked') };
  return { tone: 'info', icon: 'bluetooth', label: t('technician.link.scanning') };
}

/** The state of the link to the sensor. */
export function SensorChip({ large }) {
  return <Chip large={large} {...lookOf(useSensorState(), useLocale())} />;
}
