import { speak, stop } from 'expo-speech';

import type { Speech } from '../Services';

export const speech: Speech = {
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language,
        // The app's own audio session would be muted by the silent switch on iOS.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: () => void stop(),
};
