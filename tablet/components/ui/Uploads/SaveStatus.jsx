import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { saveStatusOf } from '../../../services/sessions/entries.js';
import { Chip } from '../Chip.jsx';

const LOOKS = {
  saving: { tone: 'info', icon: 'cloud-upload' },
  held: { tone: 'info', icon: 'help-circle' },
  history: { tone: 'success', icon: 'cloud-done' },
  anonymous: { tone: 'success', icon: 'cloud-done' },
  waiting: { tone: 'warning', icon: 'cloud-offline' },
  refused: { tone: 'error' },
  unstored: { tone: 'error' },
};

/** Where a finished workout is, right now. */
export function SaveStatus({ sessionId, style }) {
  const { t } = useLocale();
  const { sessions, station } = useServices();
  const stationState = useStore(station);
  const status = useStore(sessions, (state) => saveStatusOf(state, sessionId, stationState));
  return (
    <View role="status" style={style}>
      <Chip {...LOOKS[status]} label={t(`uploads.status.${status}`)} />
    </View>
  );
}
