import { FUNCTIONS_PER_MACHINE } from '@gym-station/core/limits';
import { useState } from 'react';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { toast } from '../../../services/toast.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Dialog } from '../Dialog.jsx';
import { MenuCard, Row } from './MenuCard.jsx';

const summaryOf = ({ muscleGroup, startsAt, reversed }, t) =>
  [
    t(`common.muscleGroup.${muscleGroup}`),
    t(`admin.functions.startsAt.${startsAt}`),
    ...(reversed ? [t('admin.functions.reversed')] : []),
  ].join(' · ');

export function FunctionsCard({ state, canEdit, onOpen, onFailure }) {
  const { t } = useLocale();
  const { station } = useServices();
  const { functions } = state.machine;
  const [toDelete, setToDelete] = useState(null);
  const [deletingId, setDeletingId] = useState(null);
  const isBlocked = !canEdit || deletingId !== null;
  const isLast = functions.length <= FUNCTIONS_PER_MACHINE.min;

  async function confirmDelete() {
    const { id, name } = toDelete;
    setToDelete(null);
    setDeletingId(id);
    onFailure(null);
    await station
      .removeFunction(id)
      .then(() => toast.success(t('admin.functions.deleted', { name })), onFailure);
    setDeletingId(null);
  }

  return (
    <MenuCard title={t('admin.functions.title')}>
      {functions.map((each) => (
        <Row key={each.id} title={each.name} detail={summaryOf(each, t)}>
          <Button
            kind="secondary"
            iconOnly
            icon="create-outline"
            label={t('admin.functions.edit', { name: each.name })}
            disabled={isBlocked}
            onPress={() => onOpen({ form: 'function', machineFunction: each })}
          />
          <Button
            kind="danger"
            iconOnly
            icon="trash-outline"
            label={t('admin.functions.delete', { name: each.name })}
            busy={deletingId === each.id}
            disabled={isLast || isBlocked}
            onPress={() => setToDelete(each)}
          />
        </Row>
      ))}
      {isLast && canEdit && (
        <AppText variant="caption" color={colors.muted}>
          {t('technician.problem.last_function')}
        </AppText>
      )}
      {functions.length < FUNCTIONS_PER_MACHINE.max && (
        <Button
          kind="secondary"
          icon="add"
          disabled={isBlocked}
          label={t('admin.functions.add')}
          onPress={() => onOpen({ form: 'function' })}
        />
      )}
      {toDelete && (
        <Dialog
          title={t('admin.functions.askDelete', { name: toDelete.name })}
          message={t('admin.functions.askDeleteDetail')}
          confirmLabel={t('admin.functions.confirmDelete')}
          onConfirm={confirmDelete}
          onCancel={() => setToDelete(null)}
        />
      )}
    </MenuCard>
  );
}
