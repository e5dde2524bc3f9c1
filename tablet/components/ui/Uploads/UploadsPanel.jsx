import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { isQueued, newestFirst, refusalOf } from '../../../services/sessions/entries.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Chip } from '../Chip.jsx';
import { Notice } from '../Notice.jsx';
import { UploadRow } from './UploadRow.jsx';

const ROWS_AT_A_TIME = 20;

const setAsideFirst = (a, b) => Boolean(b.refusal) - Boolean(a.refusal) || newestFirst(a, b);

function tally(queued, unreadableCount, t) {
  const waiting = queued.filter(({ refusal }) => !refusal).length;
  const setAside = queued.length - waiting + unreadableCount;
  if (waiting + setAside === 0) return { tone: 'success', label: t('uploads.allUploaded') };
  const counts = [
    waiting > 0 && t('uploads.waiting', { count: waiting }),
    setAside > 0 && t('uploads.setAside', { count: setAside }),
  ];
  return { tone: setAside > 0 ? 'error' : 'warning', label: counts.filter(Boolean).join(', ') };
}

/** The workouts that the server does not have yet, and why. They can be retried, not deleted. */
export function UploadsPanel({ style }) {
  const { t } = useLocale();
  const { sessions, station } = useServices();
  const { entries, outages, unreadableCount } = useStore(sessions);
  const stationState = useStore(station);
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const [isRetrying, setRetrying] = useState(false);
  const queued = entries
    .filter(isQueued)
    .map((entry) => ({ ...entry, refusal: refusalOf(entry, stationState) }))
    .sort(setAsideFirst);

  async function retry() {
    setRetrying(true);
    await sessions.retryAll();
    setRetrying(false);
  }

  const faults = [
    entries.some(({ isStored }) => !isStored) && {
      title: t('uploads.storageFailing'),
      detail: t('uploads.storageFailingDetail'),
    },
    unreadableCount > 0 && {
      title: t('uploads.unreadable', { count: unreadableCount }),
      detail: t('uploads.unreadableDetail'),
    },
  ].filter(Boolean);

  return (
    <Card
      title={t('uploads.title')}
      aside={<Chip {...tally(queued, unreadableCount, t)} />}
      style={style}
    >
      {faults.length + queued.length > 0 && (
        <ScrollView tabIndex={0} nestedScrollEnabled>
          <View role="list" style={styles.rows}>
            {faults.map((fault) => (
              <View key={fault.title} role="listitem">
                <Notice tone="error" {...fault} />
              </View>
            ))}
            {queued.slice(0, rowCount).map((entry) => (
              <UploadRow key={entry.session.id} entry={entry} outage={outages[entry.serverUrl]} />
            ))}
            {queued.length > rowCount && (
              <View role="listitem">
                <Button
                  kind="quiet"
                  label={t('uploads.showMore', { count: queued.length - rowCount })}
                  onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
                />
              </View>
            )}
          </View>
        </ScrollView>
      )}
      {queued.length > 0 && (
        <Button
          kind="secondary"
          icon="refresh"
          label={t('uploads.retry')}
          busy={isRetrying}
          onPress={retry}
        />
      )}
      {queued.length + unreadableCount === 0 && (
        <AppText color={colors.muted}>{t('uploads.empty')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.md } });
