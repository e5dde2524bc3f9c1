import { lastTimeFor } from '@gym-station/core/workout';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Cell, Row, Table, TextCell } from '../Table.jsx';
import { describeKind, describeSet } from './wording.js';

const NOTHING = '–';
const MOST_LARGE_ROWS = 6;
const SIZES = {
  large: { strong: 'title', soft: 'heading', badgeDp: 52, rowDp: 60 },
  small: { strong: 'heading', soft: 'strong', badgeDp: 36, rowDp: 49 },
};

/** Each set that is asked for, beside the same set of `lastSession` if there is one. */
export function PlannedSets({ sets, lastSession }) {
  const locale = useLocale();
  const { t } = locale;
  const { isCompact } = useLayout();
  const lastTimes = lastSession && lastTimeFor(sets, lastSession);
  const size = sets.length <= MOST_LARGE_ROWS ? SIZES.large : SIZES.small;
  const aside = { variant: isCompact ? 'strong' : size.soft, color: colors.muted };

  const columns = {
    number: { title: t('setup.table.set'), flex: 0.9 },
    today: { title: t('setup.table.today'), flex: 3 },
    ...(lastSession && { last: { title: t('setup.lastTime.title'), flex: 2 } }),
    rest: { title: t('setup.stepper.restS'), flex: 1, align: 'right' },
  };

  return (
    <Table label={t('setup.table.label')} columns={Object.values(columns)}>
      {sets.map((set, at) => (
        <Row key={at} style={{ minHeight: size.rowDp }}>
          <Cell column={columns.number}>
            <SetBadge number={at + 1} kind={set.kind} size={size} />
          </Cell>
          <TextCell
            column={columns.today}
            variant={size.strong}
            text={describeSet(locale, set)}
            note={describeKind(locale, set.kind)}
          />
          {lastTimes && (
            <TextCell
              column={columns.last}
              text={lastTimes[at] ? describeSet(locale, lastTimes[at]) : NOTHING}
              {...aside}
            />
          )}
          <TextCell
            column={columns.rest}
            text={at < sets.length - 1 ? t('setup.seconds', { seconds: set.restS }) : NOTHING}
            {...aside}
          />
        </Row>
      ))}
    </Table>
  );
}

function SetBadge({ number, kind, size: { badgeDp, soft } }) {
  const { text, ground } = kind === 'warmup' ? tones.warning : tones.info;
  return (
    <View style={[styles.badge, { width: badgeDp, height: badgeDp, backgroundColor: ground }]}>
      <AppText variant={soft} color={text} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
