import { phaseShares } from '@gym-station/core/workout';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Icon } from '../Icon.jsx';
import { describeKind } from '../Setup/wording.js';
import { Cell, Row, Table } from '../Table.jsx';
import { RepMarks } from './RepMarks.jsx';

const NOTHING = '–';

const columnsFor = (t, hasMarks) => ({
  set: { title: t('setup.table.set'), flex: hasMarks ? 0.95 : 1.15 },
  reps: { title: t('summary.column.reps'), flex: hasMarks ? 1.95 : 0.6 },
  range: { title: t('summary.column.range'), flex: 1.05, align: 'right' },
  phases: { title: t('summary.column.phases'), flex: 1.5, align: 'right' },
  time: { title: t('summary.column.time'), flex: 0.75, align: 'right' },
  load: { title: t('setup.stepper.load'), flex: 1.25, align: 'right' },
});

/** A row for each part of `results`, and for each set that a plan asked for in vain. */
export function SetTable({ results, isPlanned, hasMarks, rowDp, style }) {
  const { t } = useLocale();
  const columns = columnsFor(t, hasMarks);
  const longestCm = Math.max(...results.flatMap(({ reps }) => reps.map((rep) => rep.rangeCm)));
  const shared = { columns, isPlanned, rowDp, longestCm: hasMarks && longestCm };

  return (
    <Table
      label={t('summary.total.sets')}
      columns={Object.values(columns)}
      style={style}
      headStyle={isPlanned && styles.indented}
    >
      {results.flatMap((set, at) =>
        (set.parts.length > 0 ? set.parts : [undefined]).map((part, partAt) => (
          <SetRow
            key={`${at}.${partAt}`}
            {...shared}
            set={set}
            part={part}
            isFirstPart={partAt === 0}
            isShaded={at % 2 === 0}
          />
        )),
      )}
    </Table>
  );
}

function describePart({ t, format }, part) {
  if (!part) return {};
  return {
    range: format.cm(part.avgRangeCm),
    phases: t('summary.phases', phaseShares(part.reps)),
    time: format.minutes(part.durationMs),
    load: part.loadKg > 0 ? format.load(part.loadKg) : undefined,
  };
}

/** A set's target stands on its first part: always under a plan, and otherwise where it was missed. */
function SetRow({ set, part, isFirstPart, isShaded, columns, isPlanned, rowDp, longestCm }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { isCompact } = useLayout();
  const texts = describePart(locale, part);
  const cell = (name) => ({
    column: columns[name],
    text: texts[name] ?? NOTHING,
    variant: isCompact ? 'strong' : 'heading',
  });

  const hasTarget = isFirstPart && isPlanned && set.isPlanned;
  const missedReps = Math.max(0, set.targetReps - set.reps.length);
  const isShort = isFirstPart && missedReps > 0;

  return (
    <Row isShaded={isShaded} style={[{ minHeight: rowDp }, isPlanned && styles.indented]}>
      {hasTarget && (
        <View style={styles.verdict}>
          <Icon
            name={set.isMet ? 'checkmark-circle' : 'alert-circle'}
            color={set.isMet ? colors.green : colors.amber}
            size={28}
          />
        </View>
      )}
      <Cell
        {...cell('set')}
        text={set.number}
        note={
          part?.unconfirmed ? t('summary.unconfirmed') : describeKind(locale, (part ?? set).kind)
        }
      />
      <Cell
        {...cell('reps')}
        text={part?.reps.length ?? 0}
        note={(hasTarget || isShort) && t('summary.ofTarget', { reps: set.targetReps })}
        color={isShort ? colors.amberDeep : undefined}
      >
        {longestCm > 0 && (
          <RepMarks
            reps={part?.reps ?? []}
            missed={part === set.parts.at(-1) ? missedReps : 0}
            longestCm={longestCm}
          />
        )}
      </Cell>
      <Cell {...cell('range')} />
      <Cell {...cell('phases')} />
      <Cell {...cell('time')} />
      <Cell
        {...cell('load')}
        note={
          hasTarget &&
          set.targetLoadKg &&
          t('summary.plannedLoad', { load: format.load(set.targetLoadKg) })
        }
        color={hasTarget && !set.isMet && !set.isAtLoad ? colors.amberDeep : undefined}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: space.xxl - space.xs },
  verdict: { position: 'absolute', left: space.sm },
});
