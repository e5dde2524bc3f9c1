// The sets as a table and as a chart: both where there is room, and otherwise one at a time.
import { sum } from '@gym-station/core/numbers';
import { setResults } from '@gym-station/core/progress';
import { shortRepsOf } from '@gym-station/core/workout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useSize } from '../../../hooks/useSize.js';
import { Button } from '../Button.jsx';
import { RepChart } from './RepChart.jsx';
import { SetTable } from './SetTable.jsx';

const TABLE_DP = { frame: 68, row: 56 };
// In a longer table, only a row that has a second line takes the room for one.
const MOST_EVEN_ROWS = 5;
const LEAST_CHART_DP = 220;

export function useSetViews(session, usualRangeCm) {
  const [size, onLayout] = useSize();
  const [isChartChosen, chooseChart] = useState(false);
  const isPlanned = Boolean(session.planId);
  // Someone who stops short of their own settings needs no list of what they left out.
  const results = setResults(session)
    .filter(({ parts }) => isPlanned || parts.length > 0)
    .map((set) => ({ ...set, shortReps: shortRepsOf(set, usualRangeCm) }));
  const rowCount = sum(results.map(({ parts }) => Math.max(1, parts.length)));
  const tableDp = TABLE_DP.frame + TABLE_DP.row * rowCount;
  const showsBoth = size?.height >= tableDp + LEAST_CHART_DP;
  return { results, isPlanned, rowCount, tableDp, showsBoth, isChartChosen, chooseChart, onLayout };
}

export function SetViews({ views }) {
  const { isCompact } = useLayout();
  const { results, isPlanned, rowCount, tableDp, showsBoth, isChartChosen, onLayout } = views;
  return (
    <View onLayout={onLayout} style={styles.views}>
      {(showsBoth || !isChartChosen) && (
        <SetTable
          results={results}
          isPlanned={isPlanned}
          hasMarks={!isCompact && !showsBoth}
          rowDp={rowCount <= MOST_EVEN_ROWS ? TABLE_DP.row : undefined}
          style={showsBoth && { flexGrow: 0, minHeight: tableDp }}
        />
      )}
      {(showsBoth || isChartChosen) && (
        <RepChart sets={results.filter(({ reps }) => reps.length > 0)} />
      )}
    </View>
  );
}

export function SetViewSwitch({ views: { showsBoth, isChartChosen, chooseChart } }) {
  const { t } = useLocale();
  const { isPortrait } = useLayout();
  if (showsBoth) return null;
  return (
    <Button
      kind="secondary"
      iconOnly={isPortrait}
      icon={isChartChosen ? 'list' : 'stats-chart'}
      label={isChartChosen ? t('summary.setBySet') : t('summary.repByRep')}
      onPress={() => chooseChart(!isChartChosen)}
    />
  );
}

const styles = StyleSheet.create({
  views: { flexGrow: 1, flexBasis: 0, minHeight: LEAST_CHART_DP - space.md, gap: space.md },
});
