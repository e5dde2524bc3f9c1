import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Choice } from '../Choice.jsx';
import { Icon } from '../Icon.jsx';
import { describeSet } from './wording.js';

const TEMPOS = {
  free: null,
  even: { liftS: 2, holdS: 0, lowerS: 2 },
  slowReturn: { liftS: 1, holdS: 0, lowerS: 3 },
  squeeze: { liftS: 1, holdS: 1, lowerS: 3 },
};

/** What may be added to the sets: a warm-up, given as its set while it is on, and a tempo. */
export function Options({ warmUp, tempo, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  const { isPortrait, isCompact } = useLayout();
  const height = (isPortrait || !isCompact) && styles.tall;

  return (
    <View style={[styles.options, !isPortrait && styles.row]}>
      <Card style={[styles.card, height, !isPortrait && styles.quarter]}>
        <Option
          role="switch"
          icon={warmUp ? 'checkmark-circle' : 'add-circle-outline'}
          label={t('common.setKind.warmup')}
          caption={warmUp ? describeSet(locale, warmUp) : t('setup.addWarmUp')}
          isChosen={Boolean(warmUp)}
          onPress={() => onChange({ hasWarmUp: !warmUp })}
        />
      </Card>
      <Card
        role="radiogroup"
        aria-label={t('setup.tempo.title')}
        style={[styles.card, height, !isPortrait && styles.rest]}
      >
        <AppText variant="heading" style={styles.title}>
          {t('setup.tempo.title')}
        </AppText>
        {Object.entries(TEMPOS).map(([name, each]) => (
          <Option
            key={name}
            label={t(`setup.tempo.name.${name}`)}
            caption={each ? t('setup.tempo.brief', each) : t('setup.tempo.ownPace')}
            isChosen={each === tempo}
            onPress={() => onChange({ tempo: each })}
          />
        ))}
      </Card>
    </View>
  );
}

function Option({ icon, label, caption, ...choice }) {
  const color = choice.isChosen ? colors.blueDeep : undefined;
  const align = icon ? 'left' : 'center';
  return (
    <Choice aria-label={label} style={styles.option} {...choice}>
      {icon && <Icon name={icon} size={28} color={color ?? colors.ocean} />}
      <View style={styles.words}>
        <AppText variant="strong" color={color} align={align}>
          {label}
        </AppText>
        <AppText variant="caption" color={color ?? colors.muted} align={align}>
          {caption}
        </AppText>
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
  row: { flexDirection: 'row' },
  card: { flexDirection: 'row', padding: space.sm, gap: space.sm },
  tall: { minHeight: 84 },
  // In line with the steppers above: one of them, then three and the two gaps between those.
  quarter: { flexGrow: 1, flexBasis: 2 * space.sm },
  rest: { flexGrow: 3, flexBasis: 6 * space.sm + 2 * space.md },
  title: { alignSelf: 'center', paddingHorizontal: space.sm },
  option: { flex: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.xs },
  words: { flexShrink: 1 },
});
