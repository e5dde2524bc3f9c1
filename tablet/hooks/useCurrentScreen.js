import { useServices } from '../context/ServicesContext.jsx';
import { useSensorReady } from './useSensorReady.js';
import { useStore } from './useStore.js';

function workoutScreen({ workout }) {
  if (!workout) return 'FunctionSelect';
  if (workout.state === 'configured') return 'Setup';
  return workout.session ? 'Summary' : 'Execution';
}

/** The screen follows from the services' state; no screen navigates. */
export function useCurrentScreen() {
  const { technician, station, visit, training } = useServices();
  const technicianScreen = useStore(technician, ({ screen }) => screen);
  const isEnrolled = useStore(station, ({ config }) => config !== null);
  const hasVisitor = useStore(visit, ({ visitor }) => visitor !== null);
  const visitorScreen = useStore(training, workoutScreen);
  const isSensorReady = useSensorReady();

  if (technicianScreen) return technicianScreen;
  if (!isEnrolled) return 'Onboarding';
  if (hasVisitor) return visitorScreen;
  return isSensorReady ? 'Login' : 'Splash';
}
