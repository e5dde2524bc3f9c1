import { FUNCTIONS_PER_MACHINE } from '@gym-station/core/limits';
import { useState } from 'react';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { toast } from '../../../services/toast.js';
import { capitalise } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Dialog } from '../Dialog.jsx';
import { Failure } from '../Technician/Failure.jsx';
import { Row } from './Row.jsx';

function summaryOf({ muscleGroup, startsAt, reversed }) {
  const start = startsAt === 'top' ? 'starts with the load up' : 'starts with the load down';
  return [capitalise(muscleGroup), start, reversed && 'encoder reversed']
    .filter(Boolean)
    .join(' · ');
}

export function FunctionsCard({ functions, onEdit, onAdd }) {
  const { station } = useServices();
  const [toDelete, setToDelete] = useState(null);
  const [failure, setFailure] = useState(null);
  const isLast = functions.length <= FUNCTIONS_PER_MACHINE.min;

  function confirmDelete() {
    setToDelete(null);
    setFailure(null);
    station
      .saveFunctions(functions.filter(({ id }) => id !== toDelete.id))
      .then(() => toast.success(`${toDelete.name} is deleted`), setFailure);
  }

  return (
    <Card title="Functions">
      {functions.map((each) => (
        <Row key={each.id} title={each.name} detail={summaryOf(each)}>
          <Button
            kind="secondary"
            iconOnly
            icon="create-outline"
            label={`Edit ${each.name}`}
            onPress={() => onEdit(each)}
          />
          <Button
            kind="danger"
            iconOnly
            icon="trash-outline"
            label={`Delete ${each.name}`}
            disabled={isLast}
            onPress={() => setToDelete(each)}
          />
        </Row>
      ))}
      {isLast && (
        <AppText variant="caption" color={colors.muted}>
          A machine’s last function cannot be deleted.
        </AppText>
      )}
      {failure && <Failure error={failure} />}
      {functions.length < FUNCTIONS_PER_MACHINE.max && (
        <Button kind="secondary" icon="add" label="Add a function" onPress={onAdd} />
      )}
      {toDelete && (
        <Dialog
          title={`Delete ${toDelete.name}?`}
          message="It will no longer be offered here. Workouts already done on it are kept."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setToDelete(null)}
        />
      )}
    </Card>
  );
}
