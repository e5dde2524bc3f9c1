import { setAudioModeAsync } from 'expo-audio';

/** Speech follows the app's audio session, and the default one obeys silent mode. */
export const speakInSilentMode = () =>
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
