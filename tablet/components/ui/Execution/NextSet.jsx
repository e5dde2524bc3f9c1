import { phaseShares, readLoad, toSetRecord } from '@gym-station/core/workout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { Card } from '../Card.jsx';
import { LoadStepper, loadText } from '../Setup/LoadStepper.jsx';
import { PhaseBar } from './PhaseBar.jsx';
import { Technique } from '../Summary/Technique.jsx';

/** During rest: how the set went, and the load for the next one. */
export function NextSet() {
  const { training } = useServices();
  const set = toSetRecord(useWorkout(({ sets }) => sets.at(-1)));
  const [text, setText] = useState(loadText(useWorkout(({ plan }) => plan.loadKg)));

  function changeText(typed) {
    setText(typed);
    const { loadKg, error } = readLoad(typed);
    if (!error) training.changeLoad(loadKg);
  }

  return (
    <View style={styles.row}>
      <Card title="That set" style={styles.review}>
        <Technique sets={[set]} />
        <PhaseBar {...phaseShares(set.reps)} />
      </Card>
      <LoadStepper
        title="Next load"
        text={text}
        measuredKg={set.loadKg}
        onChangeText={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  review: { flex: 1.3, justifyContent: 'space-between' },
});
