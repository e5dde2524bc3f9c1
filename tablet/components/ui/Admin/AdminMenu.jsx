import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useStore } from '../../../hooks/useStore.js';
import { Button } from '../Button.jsx';
import { Header } from '../Header.jsx';
import { Notice } from '../Notice.jsx';
import { Screen } from '../Screen.jsx';
import { UploadsPanel } from '../Uploads/UploadsPanel.jsx';
import { FunctionsCard } from './FunctionsCard.jsx';
import { SensorCard } from './SensorCard.jsx';
import { TabletCard } from './TabletCard.jsx';

/** `onOpen` gets the job that was chosen: `{ form, machineFunction? }`. */
export function AdminMenu({ onOpen }) {
  const { station, technician } = useServices();
  const { config, machine, calibration, isCalibrationUnsent, revoked } = useStore(station);
  const { isPortrait } = useLayout();
  const column = [styles.column, !isPortrait && styles.half];

  return (
    <Screen
      header={
        <Header title="Admin menu" subtitle={`${machine.name} · ${config.gymName}`}>
          <Button
            kind="secondary"
            icon="lock-closed-outline"
            label="Close"
            onPress={technician.close}
          />
        </Header>
      }
    >
      {revoked && (
        <Notice
          tone="error"
          title="This tablet was revoked"
          detail="Nobody can log in. Workouts are kept, and upload once it is enrolled again."
        >
          <Button kind="secondary" label="Enrol again" onPress={() => onOpen({ form: 'enrol' })} />
        </Notice>
      )}
      <View style={[styles.column, !isPortrait && styles.sideBySide]}>
        <View style={column}>
          <SensorCard
            sensorName={config.sensorName}
            calibration={calibration}
            isCalibrationUnsent={isCalibrationUnsent}
            onPair={() => onOpen({ form: 'pair' })}
          />
          <FunctionsCard
            functions={machine.functions}
            onEdit={(machineFunction) => onOpen({ form: 'function', machineFunction })}
            onAdd={() => onOpen({ form: 'function' })}
          />
        </View>
        <View style={column}>
          <UploadsPanel />
          <TabletCard serverUrl={config.serverUrl} isCalibrationUnsent={isCalibrationUnsent} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
