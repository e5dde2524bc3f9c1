import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../Button.jsx';
import { Guarded } from '../Guarded.jsx';
import { Header } from '../Header.jsx';
import { Notice } from '../Notice.jsx';
import { Screen } from '../Screen.jsx';
import { Failure } from '../Technician/Failure.jsx';
import { UploadsPanel } from '../Uploads/UploadsPanel.jsx';
import { FunctionsCard } from './FunctionsCard.jsx';
import { SensorCard } from './SensorCard.jsx';
import { TabletCard } from './TabletCard.jsx';

/** `state` is the station's. `onOpen` gets the job that was chosen: `{ form, machineFunction? }`. */
export function AdminMenu({ state, onOpen }) {
  const { t } = useLocale();
  const { technician } = useServices();
  const { isPortrait } = useLayout();
  const [failure, setFailure] = useState(null);
  const { machine } = state;
  const column = [styles.column, !isPortrait && styles.half];
  const card = { state, onOpen, onFailure: setFailure };

  return (
    <Guarded>
      <Screen
        header={
          <Header title={t('admin.title')} subtitle={`${machine.name} · ${machine.gym.name}`}>
            <Button
              kind="secondary"
              icon="lock-closed-outline"
              label={t('admin.close')}
              onPress={technician.close}
            />
          </Header>
        }
        footer={failure && <Failure error={failure} />}
      >
        <OutOfService {...state} onEnrol={() => onOpen({ form: 'enrol' })} />
        <View style={[styles.column, !isPortrait && styles.sideBySide]}>
          <View style={column}>
            <SensorCard {...card} />
            <FunctionsCard {...card} />
          </View>
          <View style={column}>
            <TabletCard {...card} />
            <UploadsPanel />
          </View>
        </View>
      </Screen>
    </Guarded>
  );
}

function OutOfService({ retirement, revoked, onEnrol }) {
  const { t } = useLocale();
  if (!retirement && !revoked) return null;
  const reason = retirement ?? 'revoked';
  return (
    <Notice
      tone="error"
      title={t(`admin.outOfService.title.${reason}`)}
      detail={t(`admin.outOfService.detail.${reason}`)}
    >
      {reason !== 'machine_retired' && (
        <Button kind="secondary" label={t('admin.enrol.open')} onPress={onEnrol} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
