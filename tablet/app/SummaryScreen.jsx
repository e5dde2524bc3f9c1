import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText.jsx';
import { Button } from '../components/ui/Button.jsx';
import { Card } from '../components/ui/Card.jsx';
import { Header } from '../components/ui/Header.jsx';
import { Icon } from '../components/ui/Icon.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { RepChart } from '../components/ui/Summary/RepChart.jsx';
import { SetTable } from '../components/ui/Summary/SetTable.jsx';
import { Technique } from '../components/ui/Summary/Technique.jsx';
import { TechniqueCard } from '../components/ui/Summary/TechniqueCard.jsx';
import { Totals } from '../components/ui/Summary/Totals.jsx';
import { SaveStatus } from '../components/ui/Uploads/SaveStatus.jsx';
import { colors, space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useExercise } from '../hooks/useExercise.js';
import { useLayout } from '../hooks/useLayout.js';
import { useVisitTimeout } from '../hooks/useVisitTimeout.js';
import { useWorkout } from '../hooks/useWorkout.js';

const TITLES = {
  completed: 'Workout complete',
  ended: 'Workout ended early',
  idle: 'Workout ended: no rep for 3 minutes',
  sensor_lost: 'Workout ended: the sensor was lost',
};

// Past this, the table needs its whole column.
const MOST_SETS_WITH_ROOM = 5;

export function SummaryScreen() {
  const { visit } = useServices();
  const session = useWorkout((workout) => workout.session);
  const { user, machineFunction, lastSession } = useExercise();
  const hasReps = session.totalReps > 0;
  useVisitTimeout();

  return (
    <Screen
      header={
        <Header
          title={TITLES[session.endReason]}
          subtitle={[machineFunction.name, user?.name].filter(Boolean).join(' · ')}
        />
      }
      footer={
        <View style={styles.footer}>
          <View style={styles.status}>{hasReps && <SaveStatus sessionId={session.id} />}</View>
          <Button
            large
            icon="checkmark"
            label="Done"
            onPress={() => visit.end()}
            style={styles.done}
          />
        </View>
      }
    >
      {hasReps ? <Results session={session} lastSession={lastSession} /> : <NothingRecorded />}
    </Screen>
  );
}

function Results({ session, lastSession }) {
  const { isPortrait } = useLayout();
  return (
    <>
      <Totals session={session} lastSession={lastSession} />
      <View style={[styles.details, !isPortrait && styles.row]}>
        <View style={isPortrait ? styles.details : styles.sets}>
          <SetTable sets={session.sets} />
          {session.sets.length <= MOST_SETS_WITH_ROOM && <TechniqueCard sets={session.sets} />}
        </View>
        <View style={[styles.details, !isPortrait && styles.beside]}>
          <RepChart sets={session.sets} />
          <Technique sets={session.sets} />
        </View>
      </View>
    </>
  );
}

function NothingRecorded() {
  return (
    <Card style={styles.empty}>
      <Icon name="barbell-outline" size={96} color={colors.outline} />
      <AppText variant="title">Nothing was recorded</AppText>
      <AppText color={colors.muted} align="center">
        No rep was counted, so there is no workout to save.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, gap: space.md },
  row: { flexDirection: 'row' },
  sets: { width: 560, gap: space.md },
  beside: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  status: { flex: 1, alignItems: 'flex-start' },
  done: { width: '30%' },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
