import { sum } from '@gym-station/core/numbers';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Notice } from '../Notice.jsx';
import { describeTempo } from './wording.js';

const OBSTACLES = {
  uncalibrated: { tone: 'error' },
  sensorLost: { tone: 'warning', icon: 'bluetooth' },
};

function useObstacle() {
  const isCalibrated = useStore(useServices().station, ({ calibration }) => calibration !== null);
  const isSensorLost = useWorkout((workout) => workout.isSensorLost);
  if (!isCalibrated) return 'uncalibrated';
  return isSensorLost ? 'sensorLost' : null;
}

/** The plan in words, or what keeps it from starting; then any children, and Start. */
export function StartPanel({ plan, isValid, children }) {
  const { training } = useServices();
  const { t } = useLocale();
  const { isPortrait } = useLayout();
  const obstacle = useObstacle();
  const isStacked = isPortrait && Boolean(children);

  return (
    <GradientPanel style={[styles.panel, !isStacked && styles.row]}>
      <View style={!isStacked && styles.fill}>
        {obstacle ? (
          <Notice
            {...OBSTACLES[obstacle]}
            title={t(`setup.obstacle.${obstacle}`)}
            detail={t(`setup.obstacleDetail.${obstacle}`)}
          />
        ) : (
          <Outline plan={plan} />
        )}
      </View>
      <View style={styles.actions}>
        {children}
        <Button
          large
          icon="play"
          label={t('setup.start')}
          disabled={obstacle !== null || !isValid}
          onPress={() => training.start(plan)}
          style={styles.start}
        />
      </View>
    </GradientPanel>
  );
}

function Outline({ plan }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { isCompact } = useLayout();
  const afterWarmUp = plan.sets.filter(({ kind }) => kind !== 'warmup');
  const sets = afterWarmUp.length > 0 ? afterWarmUp : plan.sets;
  const [{ reps, loadKg, restS }] = sets;
  const allShare = (field) => sets.every((set) => set[field] === sets[0][field]);
  const repCount = (count) => t('setup.repCount', { count });

  const title = allShare('reps')
    ? t('setup.outline.even', { count: sets.length, reps: repCount(reps) })
    : t('setup.outline.uneven', { sets: sets.length, reps: sum(sets.map((set) => set.reps)) });
  const details = [
    sets.length < plan.sets.length && t('setup.outline.warmUp'),
    allShare('loadKg') && (loadKg ? format.load(loadKg) : t('setup.outline.measured')),
    allShare('restS') && sets.length > 1 && t('setup.outline.rest', { seconds: restS }),
    // A written plan's card has its tempo.
    !plan.id && plan.tempo && describeTempo(locale, plan.tempo),
  ];

  return (
    <View style={styles.outline}>
      <AppText variant="title" color={colors.onDark}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'label' : 'strong'} color={colors.onDark}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  outline: { paddingLeft: space.sm },
  actions: { flexDirection: 'row', gap: space.md },
  start: { flexGrow: 1, width: 264, minHeight: 88 },
});
