import { UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useEffect, useState } from 'react';
import { AdminMenu } from '../components/ui/Admin/AdminMenu.jsx';
import { EnrolAgainForm } from '../components/ui/Admin/EnrolAgainForm.jsx';
import { FunctionForm } from '../components/ui/Admin/FunctionForm.jsx';
import { PairForm } from '../components/ui/Admin/PairForm.jsx';
import { RenameForm } from '../components/ui/Admin/RenameForm.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from '../hooks/useStore.js';
import { useUntouched } from '../hooks/useUntouched.js';

const FORMS = { function: FunctionForm, pair: PairForm, rename: RenameForm, enrol: EnrolAgainForm };

export function AdminScreen() {
  const { station, technician } = useServices();
  const state = useStore(station);
  const [job, setJob] = useState(null);
  useUntouched(UNTOUCHED_TECHNICIAN_MS, technician.close);

  useEffect(() => {
    station.refresh();
  }, [station]);

  // A reset empties the station a moment before this screen goes.
  if (!state.config) return null;
  // A revocation is newer news than any failure that the menu is showing.
  if (!job) return <AdminMenu key={state.revoked} state={state} onOpen={setJob} />;

  const Form = FORMS[job.form];
  return <Form state={state} machineFunction={job.machineFunction} onClose={() => setJob(null)} />;
}
