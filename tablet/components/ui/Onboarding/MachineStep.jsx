import { inNaturalOrder, matchesSearch } from '@gym-station/core/names';
import { useFormikContext } from 'formik';
import { memo, useCallback, useState } from 'react';
import { object, string } from 'yup';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Notice } from '../Notice.jsx';
import { FieldRow, LastField } from '../Technician/fields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { PickList } from '../Technician/PickList.jsx';
import { machineNameSchema } from '../Technician/schemas.js';
import { TextField } from '../TextField.jsx';

export function MachineStep({ answers, admin: { machines }, returnReason, frame }) {
  const { t } = useLocale();
  const { machineId, machineName = '' } = answers;
  // A tablet that was reset belongs on its old machine, and not on a twin with the same name.
  const newName = machineNameSchema(t, machines);
  return (
    <FormScreen
      {...frame}
      title={t('onboarding.machine.title')}
      initialValues={{ machineId, machineName }}
      schema={object({
        machineName: string().when('machineId', ([id], any) => (id ? any : newName)),
      })}
      hasList
      pinned={<ChoiceNotice machines={machines} returnReason={returnReason} />}
    >
      <MachineFields machines={machines} initialSearch={returnReason ? machineName : ''} />
    </FormScreen>
  );
}

function ChoiceNotice({ machines, returnReason }) {
  const { t } = useLocale();
  const { values, dirty } = useFormikContext();
  const chosen = machines.find(({ id }) => id === values.machineId);
  if (returnReason && !dirty)
    return <Notice tone="warning" title={t('onboarding.machine.justAdded')} />;
  if (!chosen) return null;
  const detail = chosen.tablets.every(({ replacedAt }) => replacedAt)
    ? t('onboarding.machine.hasNoTablet')
    : t('onboarding.machine.replacesTablet');
  return <Notice icon="swap-horizontal" title={chosen.name} detail={detail} />;
}

function MachineFields({ machines, initialSearch }) {
  const { t } = useLocale();
  const { values, setValues } = useFormikContext();
  const [search, setSearch] = useState(initialSearch);
  const choose = useCallback(
    ({ id }) => setValues({ machineId: id, machineName: '' }),
    [setValues],
  );
  const hasMachines = machines.length > 0;

  return (
    <>
      <FieldRow>
        <LastField
          name="machineName"
          label={t('onboarding.machine.newName')}
          icon="pricetag-outline"
          autoCapitalize="sentences"
          onChangeText={(machineName) => setValues({ machineId: '', machineName })}
        />
        {hasMachines && (
          <TextField
            label={t('onboarding.machine.search')}
            icon="search-outline"
            enterKeyHint="search"
            value={search}
            onChangeText={setSearch}
          />
        )}
      </FieldRow>
      {hasMachines && (
        <MachineList
          machines={machines}
          search={search}
          chosenId={values.machineId}
          onChoose={choose}
        />
      )}
    </>
  );
}

// A large gym's list must not be drawn again for each letter of a new name.
const MachineList = memo(function MachineList({ machines, search, ...choice }) {
  const { t } = useLocale();
  const rows = inNaturalOrder(machines)
    .map(({ id, name, functions }) => ({
      id,
      name,
      detail: functions.map((each) => each.name).join(', '),
    }))
    .filter(({ name, detail }) => matchesSearch(`${name} ${detail}`, search));

  if (rows.length === 0) return <AppText role="status">{t('onboarding.machine.noMatch')}</AppText>;
  return (
    <>
      <AppText variant="label">{t('onboarding.machine.orExisting')}</AppText>
      <PickList label={t('onboarding.machine.existing')} rows={rows} {...choice} />
    </>
  );
});
