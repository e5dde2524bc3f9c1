import { ImpactFeedbackStyle, impactAsync, notificationAsync } from 'expo-haptics';
import { speak, stop } from 'expo-speech';
import { speakInSilentMode } from './silentMode';

// Many tablets have no motor or voice. Every alert is also on screen, so a failure loses nothing.
const ignore = () => {};

speakInSilentMode().catch(ignore);

export const alerts = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  buzz: () => notificationAsync().catch(ignore),
  // The newest words replace any still queued, or a fast set's counts would fall behind.
  say: (words, language) =>
    stop()
      .then(() => speak(words, { language }))
      .catch(ignore),
};
