import { useServices } from '../../../context/ServicesContext.jsx';
import { useExercise } from '../../../hooks/useExercise.js';
import { useStore } from '../../../hooks/useStore.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { Button } from '../Button.jsx';
import { Header } from '../Header.jsx';

export function ExecutionHeader() {
  const { training, coach } = useServices();
  const { isMuted } = useStore(coach);
  const { user, machineFunction } = useExercise();
  const canFinishSet = useWorkout(
    ({ state, sets }) => state === 'active' && sets.at(-1).reps.length > 0,
  );

  return (
    <Header title={machineFunction.name} subtitle={user?.name ?? 'Training anonymously'}>
      <Button
        kind="secondary"
        iconOnly
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={isMuted ? 'Speak the count' : 'Mute the count'}
        onPress={() => coach.setMuted(!isMuted)}
      />
      <Button
        kind="secondary"
        icon="checkmark-done"
        label="Finish set"
        disabled={!canFinishSet}
        onPress={training.finishSet}
      />
      <Button kind="danger" icon="stop" label="End" onPress={training.end} />
    </Header>
  );
}
