import * as Speech from 'expo-speech';

export const speech = {
  /** Queues `text`. iOS gives it a separate audio session, which lowers other apps' audio. */
  speak: (text, language) => Speech.speak(text, { language, useApplicationAudioSession: false }),
  stop: () => Speech.stop(),
};
