import { lastTimeFor } from '@gym-station/core/workout';
import { colors } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Cell, Row, Table } from '../Table.jsx';
import { describeKind, describeSet } from './wording.js';

const MOST_LARGE_ROWS = 6;
const EVEN_ROW_DP = 48;
const NOTHING = '–';

/** Each set that is asked for, beside the same set of `lastSession` if there is one. */
export function PlannedSets({ sets, lastSession }) {
  const locale = useLocale();
  const { t } = locale;
  const { isCompact } = useLayout();
  const lastTimes = lastSession && lastTimeFor(sets, lastSession);
  const isShort = sets.length <= MOST_LARGE_ROWS;
  const isLarge = isShort && !(isCompact && lastSession);
  const [strong, soft] = isLarge ? ['title', 'heading'] : ['heading', 'strong'];

  const columns = {
    number: { title: t('setup.table.set'), flex: 1.15 },
    today: { title: t('setup.table.today'), flex: 2 },
    rest: { title: t('setup.stepper.restS'), flex: 0.8 },
    ...(lastSession && { last: { title: t('setup.lastTime.title'), flex: 1.5, align: 'right' } }),
  };

  return (
    <Table label={t('setup.table.label')} columns={Object.values(columns)}>
      {sets.map((set, at) => (
        <Row key={at} isShaded={at % 2 === 0} style={isShort && { minHeight: EVEN_ROW_DP }}>
          <Cell
            column={columns.number}
            variant={soft}
            text={at + 1}
            note={describeKind(locale, set.kind)}
          />
          <Cell column={columns.today} variant={strong} text={describeSet(locale, set)} />
          <Cell
            column={columns.rest}
            variant="strong"
            color={colors.muted}
            text={at < sets.length - 1 ? t('setup.seconds', { seconds: set.restS }) : NOTHING}
          />
          {lastTimes && (
            <Cell
              column={columns.last}
              variant={soft}
              color={colors.muted}
              text={lastTimes[at] ? describeSet(locale, lastTimes[at]) : NOTHING}
            />
          )}
        </Row>
      ))}
    </Table>
  );
}
