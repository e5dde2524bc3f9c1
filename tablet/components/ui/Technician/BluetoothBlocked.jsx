import { useLocale } from '../../../hooks/useLocale.js';
import { openSettingsFor } from '../../../services/native/settings';
import { toast } from '../../../services/toast.js';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';

const ICONS = { denied: 'lock-closed', bluetooth_off: 'bluetooth', location_off: 'location' };

/** Whether a sensor status is one that only the tablet's settings can mend. */
export const isBlocked = (status) => status in ICONS;

export function BluetoothBlocked({ status }) {
  const { t } = useLocale();
  const openSettings = () =>
    openSettingsFor(status).catch(() => toast.error(t('technician.blocked.settingsFailed')));
  return (
    <Notice
      tone="error"
      icon={ICONS[status]}
      title={t(`technician.blocked.title.${status}`)}
      detail={t(`technician.blocked.detail.${status}`)}
    >
      <Button
        kind="secondary"
        label={t('technician.blocked.openSettings')}
        onPress={openSettings}
      />
    </Notice>
  );
}
