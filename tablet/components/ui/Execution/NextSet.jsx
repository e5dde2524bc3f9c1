import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Card } from '../Card.jsx';
import { describeSet } from '../Setup/wording.js';
import { Stat } from '../Stat.jsx';
import { bandHeight } from './sizes.js';

/** What the next set asks, beside what was done in it last time. */
export function NextSet({ kind, targetReps, targetLoadKg, lastTime }) {
  const locale = useLocale();
  const { t } = locale;
  const layout = useLayout();
  return (
    <Card style={[styles.card, bandHeight(layout)]}>
      <Stat
        label={t(`execution.next.${kind}`)}
        value={describeSet(locale, { reps: targetReps, loadKg: targetLoadKg })}
        style={styles.half}
      />
      {lastTime && (
        <Stat
          label={t('execution.lastTime')}
          value={describeSet(locale, lastTime)}
          style={[styles.half, styles.lastTime]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  half: { flexBasis: 0 },
  lastTime: { paddingLeft: space.lg, borderLeftWidth: 1, borderColor: colors.line },
});
