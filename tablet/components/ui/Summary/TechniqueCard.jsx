import { phaseShares, scoreTechnique } from '@gym-station/core/workout';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';
import { Card } from '../Card.jsx';
import { Meter } from './Meter.jsx';
import { PhaseBar } from './PhaseBar.jsx';

const LABELS = { range: 'Full range', speed: 'Not too fast', tempo: 'Steady tempo' };

/** Range, speed and consistency over the whole workout. A single rep earns no score. */
export function TechniqueCard({ sets }) {
  const scores = Object.entries(scoreTechnique(sets)).filter(([, { outOf }]) => outOf > 1);
  return (
    <Card style={styles.card}>
      {scores.map(([name, score]) => (
        <Meter key={name} label={LABELS[name]} {...score} />
      ))}
      <PhaseBar {...phaseShares(sets.flatMap((set) => set.reps))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: space.md, gap: space.sm },
});
