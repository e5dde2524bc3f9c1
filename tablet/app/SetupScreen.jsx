import { REST_S, TARGET_REPS, TARGET_SETS } from '@gym-station/core/limits';
import { DEFAULT_PLAN, planFrom, readLoad } from '@gym-station/core/workout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../components/ui/Header.jsx';
import { Notice } from '../components/ui/Notice.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { CountStepper } from '../components/ui/Setup/CountStepper.jsx';
import { LastSession } from '../components/ui/Setup/LastSession.jsx';
import { LoadStepper, loadText } from '../components/ui/Setup/LoadStepper.jsx';
import { PlanPanel } from '../components/ui/Setup/PlanPanel.jsx';
import { VisitorBadge } from '../components/ui/VisitorBadge.jsx';
import { space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useExercise } from '../hooks/useExercise.js';
import { useLayout } from '../hooks/useLayout.js';
import { useStore } from '../hooks/useStore.js';
import { useVisitTimeout } from '../hooks/useVisitTimeout.js';
import { useWorkout } from '../hooks/useWorkout.js';
import { capitalise } from '../utils/format.js';

const toForm = ({ loadKg, ...counts }) => ({ ...counts, load: loadText(loadKg) });

export function SetupScreen() {
  const { station, visit, training } = useServices();
  const { machine, calibration } = useStore(station);
  const { machineFunction, lastSession } = useExercise();
  const isSensorLost = useWorkout((workout) => workout.isSensorLost);
  const { isPortrait } = useLayout();
  const [form, setForm] = useState(toForm(DEFAULT_PLAN));
  useVisitTimeout();

  const { load, ...counts } = form;
  const { loadKg, error } = readLoad(load);
  const plan = { ...counts, loadKg };
  const setField = (name) => (value) => setForm({ ...form, [name]: value });
  const field = (name) => ({ value: form[name], onChange: setField(name) });

  return (
    <Screen
      header={
        <Header
          title={machineFunction.name}
          subtitle={`${capitalise(machineFunction.muscleGroup)} · ${machine.name}`}
          backLabel="Change function"
          onBack={machine.functions.length > 1 ? () => visit.chooseFunction(null) : undefined}
        >
          <VisitorBadge />
        </Header>
      }
      footer={
        <PlanPanel
          plan={plan}
          canStart={calibration !== null && !isSensorLost && !error}
          onStart={() => training.start(plan)}
        />
      }
    >
      {!calibration && (
        <Notice
          tone="error"
          title="Machine needs calibration"
          detail="It cannot measure a workout yet. Please tell the gym's staff."
        />
      )}
      {isSensorLost && (
        <Notice
          tone="warning"
          icon="bluetooth"
          title="Reconnecting…"
          detail="You can start as soon as the machine's sensor is back."
        />
      )}
      {lastSession && (
        <LastSession
          session={lastSession}
          onRepeat={() => setForm(toForm(planFrom(lastSession)))}
        />
      )}
      <View style={[styles.steppers, !isPortrait && styles.row]}>
        <View style={[styles.pair, !isPortrait && styles.half]}>
          <CountStepper
            title="Sets"
            icon="layers"
            caption="in all"
            limits={TARGET_SETS}
            {...field('targetSets')}
          />
          <CountStepper
            title="Reps"
            icon="repeat"
            caption="in each set"
            limits={TARGET_REPS}
            {...field('targetReps')}
          />
        </View>
        <View style={[styles.pair, !isPortrait && styles.half]}>
          <CountStepper
            title="Rest"
            icon="timer"
            caption="seconds"
            limits={REST_S}
            {...field('restS')}
          />
          <LoadStepper text={load} onChangeText={setField('load')} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steppers: { flexGrow: 1, gap: space.md },
  row: { flexDirection: 'row' },
  pair: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  half: { flexBasis: 0 },
});
