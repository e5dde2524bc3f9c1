import { useState } from 'react';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useStore } from '../../../hooks/useStore.js';
import { isQueued, newestFirst } from '../../../services/sessions/entries.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Chip } from '../Chip.jsx';
import { Notice } from '../Notice.jsx';
import { UploadRow } from './UploadRow.jsx';

const ROWS_AT_A_TIME = 5;

const setAsideFirst = (a, b) => Boolean(b.refusal) - Boolean(a.refusal) || newestFirst(a, b);

function tally(queued) {
  const setAside = queued.filter(({ refusal }) => refusal).length;
  const waiting = queued.length - setAside;
  if (queued.length === 0) return { tone: 'success', label: 'All uploaded' };
  const counts = [waiting > 0 && `${waiting} waiting`, setAside > 0 && `${setAside} set aside`];
  return { tone: setAside > 0 ? 'error' : 'warning', label: counts.filter(Boolean).join(', ') };
}

/** The workouts that the server does not have yet, and why. They can be retried, not deleted. */
export function UploadsPanel({ style }) {
  const { sessions } = useServices();
  const { entries, unreadableCount } = useStore(sessions);
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const [isRetrying, setRetrying] = useState(false);
  const queued = entries.filter(isQueued).sort(setAsideFirst);

  async function retry() {
    setRetrying(true);
    await sessions.retryAll();
    setRetrying(false);
  }

  return (
    <Card title="Uploads" aside={<Chip {...tally(queued)} />} style={style}>
      {unreadableCount > 0 && (
        <Notice
          tone="error"
          title={`Stored workouts that cannot be read: ${unreadableCount}`}
          detail="They are left untouched. If the app was downgraded, update it."
        />
      )}
      {queued.slice(0, rowCount).map((entry) => (
        <UploadRow key={entry.session.id} entry={entry} />
      ))}
      {queued.length > rowCount && (
        <Button
          kind="quiet"
          label={`Show more (${queued.length - rowCount} left)`}
          onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
        />
      )}
      {queued.length > 0 ? (
        <Button
          kind="secondary"
          icon="refresh"
          label="Retry now"
          busy={isRetrying}
          onPress={retry}
        />
      ) : (
        <AppText color={colors.muted}>No workout is waiting on this tablet.</AppText>
      )}
    </Card>
  );
}
