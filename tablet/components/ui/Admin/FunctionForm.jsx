import { isSameName } from '@gym-station/core/names';
import { useState } from 'react';
import { object } from 'yup';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useQuestion } from '../../../hooks/useQuestion.js';
import { toast } from '../../../services/toast.js';
import { Button } from '../Button.jsx';
import { Dialog } from '../Dialog.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { FunctionFields, NEW_FUNCTION } from '../Technician/FunctionFields.jsx';
import { functionSchema } from '../Technician/schemas.js';

const mayBeNewExercise = (before, edited) =>
  !isSameName(before.name, edited.name) || before.muscleGroup !== edited.muscleGroup;

const changesOf = (before, edited) =>
  Object.fromEntries(Object.entries(edited).filter(([field, value]) => value !== before[field]));

/** Edits `machineFunction`, or adds a function when there is none. */
export function FunctionForm({ state: { machine }, machineFunction: before, onClose }) {
  const { t } = useLocale();
  const { station } = useServices();
  const [question, ask] = useQuestion();
  const [[first]] = useState(machine.functions);
  const others = machine.functions.filter(({ id }) => id !== before?.id);

  async function save({ edited: { id, ...edited } }) {
    const isNew = !before || (mayBeNewExercise(before, edited) && (await ask()));
    if (isNew === null) return;
    if (isNew) await station.addFunction({ ...edited, replaces: id });
    else await station.changeFunction({ id, ...changesOf(before, edited) });
    toast.success(t('admin.saved', { name: edited.name }));
    onClose();
  }

  return (
    <FormScreen
      title={before ? t('admin.functions.editTitle') : t('admin.functions.add')}
      subtitle={machine.name}
      initialValues={{ edited: before ?? { ...NEW_FUNCTION, reversed: first.reversed } }}
      schema={object({ edited: functionSchema(t, others) })}
      submitLabel={t('common.save')}
      onSubmit={save}
      onBack={onClose}
    >
      <FunctionFields path="edited" first={before?.id !== first.id && first} />
      {question && (
        <Dialog
          title={t('admin.functions.sameOrNew')}
          message={t('admin.functions.sameOrNewDetail', { name: before.name })}
          onCancel={() => question.answer(null)}
        >
          <Button
            kind="secondary"
            label={t('admin.functions.newName')}
            onPress={() => question.answer(false)}
          />
          <Button
            kind="secondary"
            label={t('admin.functions.newExercise')}
            onPress={() => question.answer(true)}
          />
        </Dialog>
      )}
    </FormScreen>
  );
}
