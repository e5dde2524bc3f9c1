import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useStore } from '../../../hooks/useStore.js';
import { placeOf } from '../../../services/sessions/entries.js';
import { Chip } from '../Chip.jsx';

const PLACES = {
  saving: { tone: 'info', icon: 'cloud-upload', label: 'Saving…' },
  history: { tone: 'success', icon: 'cloud-done', label: 'Saved to your history' },
  anonymous: { tone: 'success', icon: 'cloud-done', label: 'Saved anonymously' },
  waiting: { tone: 'warning', icon: 'cloud-offline', label: 'Kept here, waiting for the network' },
  refused: { tone: 'error', label: 'Kept here but not uploaded: tell the staff' },
  unstored: { tone: 'error', label: 'Not saved yet: tell the staff' },
};

/** Where a finished workout is, right now. */
export function SaveStatus({ sessionId, style }) {
  const { sessions, station } = useServices();
  const place = useStore(sessions, (state) => placeOf(state, sessionId));
  const isRevoked = useStore(station, ({ revoked }) => revoked);
  // No network will help a revoked tablet.
  const shown = place === 'waiting' && isRevoked ? PLACES.refused : PLACES[place];
  return (
    <View role="status" style={style}>
      <Chip {...shown} />
    </View>
  );
}
