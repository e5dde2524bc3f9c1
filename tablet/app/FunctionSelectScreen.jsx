import { StyleSheet, View } from 'react-native';
import { FunctionCard } from '../components/ui/FunctionSelect/FunctionCard.jsx';
import { Header } from '../components/ui/Header.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { VisitorBadge } from '../components/ui/VisitorBadge.jsx';
import { space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { useStore } from '../hooks/useStore.js';
import { useVisitTimeout } from '../hooks/useVisitTimeout.js';
import { historyOn } from '../services/visit/historyOn.js';

/** One size for both names, so that neither card looks like the lesser. */
function variantFor(functions) {
  const longest = Math.max(...functions.map(({ name }) => name.length));
  if (longest <= 15) return 'figure';
  return longest <= 40 ? 'title' : 'heading';
}

export function FunctionSelectScreen() {
  const { station, visit } = useServices();
  const machine = useStore(station, (state) => state.machine);
  const visitor = useStore(visit, (state) => state.visitor);
  const { t } = useLocale();
  const { isPortrait } = useLayout();
  useVisitTimeout();

  const header = (
    <Header title={t('setup.chooseExercise')} subtitle={machine.name}>
      <VisitorBadge />
    </Header>
  );

  return (
    <Screen header={header}>
      <View style={[styles.cards, !isPortrait && styles.sideBySide]}>
        {machine.functions.map((machineFunction) => (
          <FunctionCard
            key={machineFunction.id}
            machineFunction={machineFunction}
            nameVariant={variantFor(machine.functions)}
            history={historyOn(machineFunction, visitor)}
            onPress={() => visit.chooseFunction(machineFunction)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: space.lg, paddingVertical: space.sm },
  sideBySide: { flexDirection: 'row' },
});
