import { phaseShares } from '@gym-station/core/workout';
import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Icon } from '../Icon.jsx';
import { describeKind } from '../Setup/wording.js';
import { Row, Table, TextCell } from '../Table.jsx';
import { RepMarks } from './RepMarks.jsx';

const NOTHING = '–';

const columnsFor = (t, hasMarks) => ({
  set: { title: t('setup.table.set'), flex: 1.1 },
  reps: { title: t('summary.column.reps'), flex: hasMarks ? 1.95 : 0.55 },
  range: { title: t('summary.column.range'), flex: 1, align: 'right' },
  phases: { title: t('summary.column.phases'), flex: hasMarks ? 1.5 : 1.3, align: 'right' },
  time: { title: t('summary.column.time'), flex: 0.75, align: 'right' },
  load: { title: t('setup.stepper.load'), flex: 1.4, align: 'right' },
});

/** A row for each part of `results`, and for each set that a plan asked for in vain. */
export function SetTable({ results, isPlanned, hasMarks, rowDp, style }) {
  const { t } = useLocale();
  const columns = columnsFor(t, hasMarks);
  const longestCm = Math.max(...results.flatMap(({ reps }) => reps.map((rep) => rep.rangeCm)));
  const shared = { columns, isPlanned, rowDp, longestCm: hasMarks && longestCm };

  return (
    <Table label={t('summary.total.sets')} columns={Object.values(columns)} style={style}>
      {results.flatMap((set, at) =>
        (set.parts.length > 0 ? set.parts : [undefined]).map((part, partAt) => (
          <SetRow
            key={`${at}.${partAt}`}
            {...shared}
            set={set}
            part={part}
            isFirstPart={partAt === 0}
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
function SetRow({ set, part, isFirstPart, columns, isPlanned, rowDp, longestCm }) {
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
    <Row continues={!isFirstPart} style={{ minHeight: rowDp }}>
      <TextCell
        {...cell('set')}
        text={set.number}
        mark={hasTarget && <Verdict isMet={set.isMet} />}
        note={
          part?.unconfirmed ? t('summary.unconfirmed') : describeKind(locale, (part ?? set).kind)
        }
      />
      <TextCell
        {...cell('reps')}
        text={part?.reps.length ?? 0}
        note={(hasTarget || isShort) && t('summary.ofTarget', { reps: set.targetReps })}
        color={isShort ? colors.amberDeep : undefined}
      >
        {longestCm > 0 && (
          <RepMarks
            reps={part?.reps ?? []}
            shortReps={set.shortReps}
            missed={part === set.parts.at(-1) ? missedReps : 0}
            longestCm={longestCm}
          />
        )}
      </TextCell>
      <TextCell {...cell('range')} />
      <TextCell {...cell('phases')} />
      <TextCell {...cell('time')} />
      <TextCell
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

function Verdict({ isMet }) {
  const { t } = useLocale();
  return (
    <View role="img" aria-label={isMet ? t('summary.targetMet') : t('summary.targetMissed')}>
      <Icon
        name={isMet ? 'checkmark-circle' : 'alert-circle'}
        color={isMet ? colors.green : colors.amber}
      />
    </View>
  );
}
