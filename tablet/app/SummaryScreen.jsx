import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText.jsx';
import { Button } from '../components/ui/Button.jsx';
import { Card } from '../components/ui/Card.jsx';
import { Guarded } from '../components/ui/Guarded.jsx';
import { Header } from '../components/ui/Header.jsx';
import { Icon } from '../components/ui/Icon.jsx';
import { Notice } from '../components/ui/Notice.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { NextLoad } from '../components/ui/Summary/NextLoad.jsx';
import { OpenQuestion } from '../components/ui/Summary/OpenQuestion.jsx';
import { SetViews, SetViewSwitch, useSetViews } from '../components/ui/Summary/SetViews.jsx';
import { TechniqueCard } from '../components/ui/Summary/TechniqueCard.jsx';
import { Totals } from '../components/ui/Summary/Totals.jsx';
import { SaveStatus } from '../components/ui/Uploads/SaveStatus.jsx';
import { colors, space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useExercise } from '../hooks/useExercise.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { useVisitTimeout } from '../hooks/useVisitTimeout.js';
import { useWorkout } from '../hooks/useWorkout.js';

// Past this, the table needs the room that a second piece of advice would take.
const MOST_SETS_WITH_ROOM = 4;

export function SummaryScreen() {
  const { visit } = useServices();
  const { t } = useLocale();
  const { isPortrait, isCompact } = useLayout();
  const { session, questions, repsAfterEnd, ownerName } = useWorkout();
  const exercise = useExercise();
  const usualRangeCm = exercise.records?.usualRangeCm;
  const views = useSetViews(session, usualRangeCm);
  useVisitTimeout();

  const [question] = questions;
  const hasReps = session.totalReps > 0;
  const totalsStyle = !isPortrait && (isCompact ? styles.narrowTotals : styles.totals);
  const nextLoad = hasReps && <NextLoad session={session} exercise={exercise} />;
  const message = question ? (
    <OpenQuestion question={question} ownerName={ownerName} />
  ) : (
    repsAfterEnd > 0 && <Notice title={t('summary.repsAfterEnd', { count: repsAfterEnd })} />
  );

  const header = (
    <Header
      title={t(`summary.title.${session.endReason}`)}
      subtitle={[exercise.machineFunction.name, exercise.user?.name].filter(Boolean).join(' · ')}
    >
      {hasReps && <SetViewSwitch views={views} />}
    </Header>
  );

  const footer = (
    <View style={styles.footer}>
      <View style={[styles.status, totalsStyle || styles.fill]}>
        {hasReps && <SaveStatus sessionId={session.id} style={styles.bounded} />}
      </View>
      {!isPortrait && <View style={styles.fill}>{nextLoad}</View>}
      <Button
        large
        icon="checkmark"
        label={t('common.done')}
        onPress={() => visit.end()}
        style={isCompact ? styles.narrowDone : styles.done}
      />
    </View>
  );

  // An answer brings up the next question under the same finger.
  return (
    <Guarded step={question?.id}>
      <Screen header={header} footer={footer} style={hasReps && !isPortrait && styles.row}>
        {hasReps && <Totals session={session} exercise={exercise} style={totalsStyle} />}
        <View style={[styles.details, !isPortrait && styles.fill]}>
          {message}
          {hasReps ? (
            <>
              <SetViews views={views} />
              <TechniqueCard
                sets={session.sets}
                usualRangeCm={usualRangeCm}
                mostAdvice={message || views.rowCount > MOST_SETS_WITH_ROOM ? 1 : 2}
              />
            </>
          ) : (
            <NothingRecorded />
          )}
          {isPortrait && nextLoad}
        </View>
      </Screen>
    </Guarded>
  );
}

function NothingRecorded() {
  const { t } = useLocale();
  return (
    <Card style={styles.empty}>
      <Icon name="barbell-outline" size={96} color={colors.outline} />
      <AppText variant="title">{t('summary.nothingRecorded')}</AppText>
      <AppText color={colors.muted} align="center">
        {t('summary.nothingToSave')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  details: { flexGrow: 1, gap: space.md },
  totals: { width: 380 },
  narrowTotals: { width: 352 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  status: { alignItems: 'flex-start' },
  bounded: { maxWidth: '100%' },
  done: { width: 300 },
  narrowDone: { width: 200 },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
