import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.jsx';
import { toast } from '../../../services/toast.js';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Dialog } from '../Dialog.jsx';
import { Row } from './Row.jsx';

const WHAT_A_RESET_DOES =
  'It forgets its gym, machine, sensor and PIN. Unsent workouts are kept, and still reach this gym.';
const UNSENT_CALIBRATION = ' The latest calibration has not reached the server, and will be lost.';

export function TabletCard({ serverUrl, isCalibrationUnsent }) {
  const { technician } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const reset = () =>
    technician.resetTablet().catch(({ message }) => toast.error(`The reset failed. ${message}`));

  return (
    <Card title="This tablet">
      <Row title="Server" detail={serverUrl}>
        <Button kind="danger" label="Reset the tablet" onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && (
        <Dialog
          title="Reset this tablet?"
          message={WHAT_A_RESET_DOES + (isCalibrationUnsent ? UNSENT_CALIBRATION : '')}
          confirmLabel="Reset"
          onConfirm={reset}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
