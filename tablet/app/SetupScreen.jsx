import { StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button.jsx';
import { Guarded } from '../components/ui/Guarded.jsx';
import { Header } from '../components/ui/Header.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { LastTime } from '../components/ui/Setup/LastTime.jsx';
import { Options } from '../components/ui/Setup/Options.jsx';
import { PlanCard } from '../components/ui/Setup/PlanCard.jsx';
import { PlannedSets } from '../components/ui/Setup/PlannedSets.jsx';
import { StartPanel } from '../components/ui/Setup/StartPanel.jsx';
import { Steppers } from '../components/ui/Setup/Steppers.jsx';
import { VisitorBadge } from '../components/ui/VisitorBadge.jsx';
import { space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useExercise } from '../hooks/useExercise.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSetup } from '../hooks/useSetup.js';
import { useStore } from '../hooks/useStore.js';
import { useVisitTimeout } from '../hooks/useVisitTimeout.js';

export function SetupScreen() {
  const { t } = useLocale();
  const { isPortrait, isCompact } = useLayout();
  const exercise = useExercise();
  const { machineFunction, lastSession } = exercise;
  const form = useSetup(exercise);
  const { source, plan } = form;
  useVisitTimeout();

  const otherSource =
    source === 'steppers'
      ? exercise.plan && { label: t('setup.backToPlan'), onPress: form.showWritten }
      : { label: t('setup.setUpMyOwn'), onPress: form.showSteppers };

  return (
    <Guarded step={source}>
      <Screen
        header={<ExerciseHeader machineFunction={machineFunction} />}
        footer={
          <StartPanel plan={plan} isValid={form.isValid}>
            {otherSource && <Button kind="secondary" {...otherSource} />}
          </StartPanel>
        }
      >
        {source === 'steppers' ? (
          <>
            {lastSession && <LastTime session={lastSession} onRepeat={form.showLast} />}
            <Steppers
              setup={form.setup}
              small={isCompact && Boolean(lastSession)}
              onChange={form.changeSetup}
              onTypingLoad={(typedLoad) => form.choose({ typedLoad })}
            />
          </>
        ) : (
          <View style={[styles.listed, !isPortrait && styles.row]}>
            <PlanCard plan={plan} exercise={exercise} style={!isPortrait && styles.beside} />
            <PlannedSets sets={plan.sets} lastSession={source === 'written' ? lastSession : null} />
          </View>
        )}
        {source !== 'written' && (
          <Options warmUp={form.warmUp} tempo={plan.tempo} onChange={form.choose} />
        )}
      </Screen>
    </Guarded>
  );
}

function ExerciseHeader({ machineFunction: { name, muscleGroup } }) {
  const { station, visit } = useServices();
  const { t } = useLocale();
  const machine = useStore(station, (state) => state.machine);
  return (
    <Header
      title={name}
      subtitle={[t(`common.muscleGroup.${muscleGroup}`), machine.name].join(' · ')}
      backLabel={t('setup.changeFunction')}
      onBack={machine.functions.length > 1 ? () => visit.chooseFunction(null) : undefined}
    >
      <VisitorBadge />
    </Header>
  );
}

const styles = StyleSheet.create({
  listed: { flexGrow: 1, gap: space.md },
  row: { flexDirection: 'row' },
  beside: { width: '38%' },
});
