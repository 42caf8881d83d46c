import * as Speech from 'expo-speech';

export const speech = {
  /** Queues `text` after any utterance in progress. */
  speak: (text, language) => Speech.speak(text, { language }),
  stop: () => Speech.stop(),
};
