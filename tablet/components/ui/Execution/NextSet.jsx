import { phaseShares, readLoad, toSetRecord } from '@gym-station/core/workout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { LoadStepper, loadText } from '../Setup/LoadStepper.jsx';
import { PhaseBar } from '../Summary/PhaseBar.jsx';
import { Technique } from '../Summary/Technique.jsx';
import { FeedbackChips } from './FeedbackChips.jsx';

/** During rest: how the set went, and the load for the next one. */
export function NextSet() {
  const { training } = useServices();
  const { isCompact, isPortrait } = useLayout();
  const set = toSetRecord(useWorkout(({ sets }) => sets.at(-1)));
  const [text, setText] = useState(loadText(useWorkout(({ plan }) => plan.loadKg)));

  function changeText(typed) {
    setText(typed);
    const { loadKg, error } = readLoad(typed);
    if (!error) training.changeLoad(loadKg);
  }

  return (
    <View style={styles.row}>
      <Card
        title={`How set ${set.index} went`}
        style={[styles.review, !isPortrait && styles.tight]}
      >
        <Technique sets={[set]} />
        <View style={styles.lastRep}>
          <AppText variant="label">Last rep</AppText>
          <FeedbackChips feedback={set.reps.at(-1).feedback} />
        </View>
        {(isPortrait || !isCompact) && <PhaseBar {...phaseShares(set.reps)} />}
      </Card>
      <LoadStepper
        title="Next load"
        small={!isPortrait}
        text={text}
        measuredKg={set.loadKg}
        onChangeText={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  tight: { padding: space.md, gap: space.sm },
  lastRep: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  review: { flex: 1.7, justifyContent: 'space-between' },
});
