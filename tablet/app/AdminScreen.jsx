import { UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useEffect, useState } from 'react';
import { AdminMenu } from '../components/ui/Admin/AdminMenu.jsx';
import { EnrolAgainForm } from '../components/ui/Admin/EnrolAgainForm.jsx';
import { FunctionForm } from '../components/ui/Admin/FunctionForm.jsx';
import { PairForm } from '../components/ui/Admin/PairForm.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from '../hooks/useStore.js';
import { useUntouched } from '../hooks/useUntouched.js';

export function AdminScreen() {
  const { station, technician } = useServices();
  const { config, machine, calibration } = useStore(station);
  const [job, setJob] = useState(null);
  const close = () => setJob(null);
  useUntouched(UNTOUCHED_TECHNICIAN_MS, technician.close);

  useEffect(() => {
    station.refresh();
  }, [station]);

  // A reset empties the station a moment before this screen goes.
  if (!config) return null;

  switch (job?.form) {
    case 'function':
      return (
        <FunctionForm machine={machine} machineFunction={job.machineFunction} onClose={close} />
      );
    case 'pair':
      return (
        <PairForm
          sensorName={config.sensorName}
          isCalibrated={calibration !== null}
          onClose={close}
        />
      );
    case 'enrol':
      return <EnrolAgainForm gymName={config.gymName} onClose={close} />;
    default:
      return <AdminMenu onOpen={setJob} />;
  }
}
