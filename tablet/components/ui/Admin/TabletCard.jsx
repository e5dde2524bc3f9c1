import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { Button } from '../Button.jsx';
import { Dialog } from '../Dialog.jsx';
import { MenuCard, Row } from './MenuCard.jsx';

export function TabletCard({ state, canEdit, onOpen, onFailure }) {
  const { t } = useLocale();
  const { technician } = useServices();
  const [isAsking, setIsAsking] = useState(false);

  const reset = () =>
    technician.resetTablet().catch((error) => {
      setIsAsking(false);
      onFailure(error);
    });

  return (
    <MenuCard title={t('admin.tablet.title')}>
      <Row title={t('admin.tablet.machine')} detail={state.machine.name}>
        <Button
          kind="secondary"
          label={t('admin.rename.open')}
          disabled={!canEdit}
          onPress={() => onOpen({ form: 'rename' })}
        />
      </Row>
      <Row title={t('admin.tablet.server')} detail={state.config.serverUrl}>
        <Button kind="danger" label={t('admin.reset.open')} onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && <ResetDialog {...state} onConfirm={reset} onCancel={() => setIsAsking(false)} />}
    </MenuCard>
  );
}

function ResetDialog({ revoked, isCalibrationUnsent, onConfirm, onCancel }) {
  const { t } = useLocale();
  const { sessions } = useServices();
  const hasUnsentWorkouts = useStore(sessions, () => sessions.queueLength() > 0);
  const sentences = [
    t('admin.reset.forgets'),
    hasUnsentWorkouts &&
      (revoked ? t('admin.reset.workoutsWait') : t('admin.reset.workoutsUpload')),
    isCalibrationUnsent && t('admin.reset.calibrationLost'),
  ];
  return (
    <Dialog
      title={t('admin.reset.ask')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('admin.reset.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
