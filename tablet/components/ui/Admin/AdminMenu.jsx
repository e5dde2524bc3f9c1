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
  const { machine, retirement, revoked } = state;
  const isInService = !retirement && !revoked;
  const column = [styles.column, !isPortrait && styles.half];
  const card = { state, canEdit: isInService, onOpen, onFailure: setFailure };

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
        {!isInService && (
          <OutOfService
            reason={retirement ?? 'revoked'}
            onEnrol={() => onOpen({ form: 'enrol' })}
          />
        )}
        <View style={[styles.column, styles.growing, !isPortrait && styles.sideBySide]}>
          <View style={column}>
            {!retirement && <SensorCard {...card} />}
            <FunctionsCard {...card} />
          </View>
          <View style={[column, styles.growing]}>
            <TabletCard {...card} />
            <View style={styles.uploadsRoom}>
              <UploadsPanel style={styles.uploads} />
            </View>
          </View>
        </View>
      </Screen>
    </Guarded>
  );
}

function OutOfService({ reason, onEnrol }) {
  const { t } = useLocale();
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
  growing: { flexGrow: 1 },
  // The queue may be any length, so it gets the room that is left and never stretches the page.
  uploadsRoom: { flexGrow: 1, minHeight: 260 },
  uploads: { position: 'absolute', width: '100%', maxHeight: '100%' },
});
