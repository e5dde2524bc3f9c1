import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { MuscleFigure } from '../FunctionSelect/MuscleFigure.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Icon } from '../Icon.jsx';
import { describeSet, describeTempo, describeWhen } from './wording.js';

// Past these, the note or the sets need the picture's room.
const LONGEST_SHORT_NOTE = 80;
const MOST_SETS_UNDER_PICTURE = 6;

function describeAuthor(t, { author }, user) {
  if (author?.id === user.id) return t('setup.plan.byYou');
  // An author may have left, or may not have accepted this gym yet.
  return author?.name ? t('setup.plan.by', { name: author.name }) : t('setup.plan.byTrainer');
}

/** Where the sets come from: last time, or a written plan with its author, note and way to lift. */
export function PlanCard({ plan, exercise, style }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { isPortrait, isCompact } = useLayout();
  const { id, note, tempo, stopAtSpeedLossPercent: percent } = plan;
  const isNoteLong = note?.length > LONGEST_SHORT_NOTE || note?.includes('\n');
  const hasRoom = !isNoteLong && !(isPortrait && plan.sets.length > MOST_SETS_UNDER_PICTURE);

  return (
    <Card style={[styles.card, style]}>
      {hasRoom && <Picture exercise={exercise} style={isPortrait && styles.banner} />}
      <View style={[styles.words, isCompact && styles.tight, !hasRoom && styles.grow]}>
        <View>
          <AppText variant="heading" role="heading" aria-level={2} numberOfLines={2}>
            {id ? describeAuthor(t, plan, exercise.user) : t('setup.sameAgain')}
          </AppText>
          <AppText variant="caption" color={colors.muted}>
            {id
              ? t('setup.plan.updated', { date: format.date(plan.updatedAt) })
              : describeWhen(locale, exercise.lastSession)}
          </AppText>
        </View>
        {Boolean(note) && <Note text={note} isLong={isNoteLong} />}
        {id && tempo && <Instruction icon="pulse" text={describeTempo(locale, tempo)} />}
        {percent > 0 && (
          <Instruction icon="speedometer" text={t('setup.plan.stopAt', { percent })} />
        )}
      </View>
    </Card>
  );
}

/** The muscles to be worked, beside the record that there is to beat. */
function Picture({ exercise: { machineFunction, records }, style }) {
  const locale = useLocale();
  const { isCompact, isPortrait } = useLayout();
  const label = locale.t('setup.yourBest');
  return (
    <GradientPanel style={[styles.picture, style]}>
      {records?.heaviest && (
        <View role="group" aria-label={label} style={styles.best}>
          <View style={styles.bestLabel}>
            <Icon name="trophy" size={20} color={colors.gold} />
            <AppText variant="strong" color={colors.onDark}>
              {label}
            </AppText>
          </View>
          <AppText variant={isCompact && !isPortrait ? 'heading' : 'title'} color={colors.onDark}>
            {describeSet(locale, records.heaviest)}
          </AppText>
        </View>
      )}
      <View style={styles.fill}>
        <MuscleFigure muscleGroup={machineFunction.muscleGroup} />
      </View>
    </GradientPanel>
  );
}

function Note({ text, isLong }) {
  const { isPortrait } = useLayout();
  const quote = (
    <View style={styles.quote}>
      <AppText variant="strong">{text}</AppText>
    </View>
  );
  if (!isLong) return quote;
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      persistentScrollbar
      style={isPortrait ? styles.lowNote : styles.tallNote}
    >
      {quote}
    </ScrollView>
  );
}

function Instruction({ icon, text }) {
  return (
    <View style={styles.instruction}>
      <Icon name={icon} color={colors.ocean} />
      <AppText variant="label" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  picture: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: 80,
    padding: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  banner: { minHeight: 200 },
  best: { justifyContent: 'center', paddingLeft: space.lg },
  bestLabel: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { padding: space.lg, gap: space.md },
  tight: { paddingVertical: space.md, gap: space.md - space.xs },
  quote: { paddingLeft: space.md, borderLeftWidth: 4, borderColor: colors.coral },
  tallNote: { flexGrow: 1, flexBasis: 0 },
  lowNote: { flexGrow: 0, maxHeight: 154 },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
});
