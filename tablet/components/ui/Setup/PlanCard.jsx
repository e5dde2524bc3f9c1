import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { describeTempo } from './wording.js';

const LONGEST_LARGE_NOTE = 100;

function describeAuthor(t, { author }, user) {
  if (author?.id === user.id) return t('setup.plan.byYou');
  // An author may have left, or may not have accepted this gym yet.
  return author?.name ? t('setup.plan.by', { name: author.name }) : t('setup.plan.byTrainer');
}

/** All of a plan but its sets: who wrote it, the note, and how to lift. */
export function PlanCard({ plan, user, style }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { note, tempo, stopAtSpeedLossPercent: percent } = plan;

  return (
    <Card style={style}>
      <View style={styles.line}>
        <View style={styles.badge}>
          <Icon name="clipboard" size={28} color={colors.blueDeep} />
        </View>
        <View style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={2} numberOfLines={2}>
            {describeAuthor(t, plan, user)}
          </AppText>
          <AppText variant="caption" color={colors.muted}>
            {t('setup.plan.updated', { date: format.date(plan.updatedAt) })}
          </AppText>
        </View>
      </View>
      {Boolean(note) && <Note text={note} />}
      {tempo && <Instruction icon="pulse" text={describeTempo(locale, tempo)} />}
      {percent > 0 && <Instruction icon="speedometer" text={t('setup.plan.stopAt', { percent })} />}
    </Card>
  );
}

function Note({ text }) {
  const { isPortrait } = useLayout();
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      persistentScrollbar
      style={[styles.note, isPortrait ? styles.short : styles.tall]}
      contentContainerStyle={styles.noteText}
    >
      <AppText variant={text.length <= LONGEST_LARGE_NOTE ? 'heading' : 'label'}>{text}</AppText>
    </ScrollView>
  );
}

function Instruction({ icon, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={28} color={colors.ocean} />
      <AppText variant="strong" style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  badge: {
    padding: space.md - space.xs,
    backgroundColor: colors.blueTint,
    borderRadius: radius.pill,
  },
  note: { backgroundColor: colors.page, borderRadius: radius.card },
  tall: { flexGrow: 1, flexBasis: 0 },
  short: { flexGrow: 0, maxHeight: 160 },
  noteText: { padding: space.md },
});
