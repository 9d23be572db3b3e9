import {
  type AudioMode,
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../services/adapters';
import { logFailure } from './logFailure';

const SILENCE: number = require('../../assets/silence.wav');

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

export function createDeviceSpeech(): Speech {
  /** Counts the calls of `speak` and `stop`. Only the latest call has an effect. */
  let latestRequestId = 0;
  let queue: Promise<unknown> = Promise.resolve();
  let silencePlayer: AudioPlayer | null = null;

  function enqueue(requestId: number, operation: () => Promise<void>): void {
    const result = queue.then(() => (requestId === latestRequestId ? operation() : undefined));
    logFailure('Speech', result);
    queue = Promise.allSettled([result]);
  }

  async function duckMusic(): Promise<void> {
    await setAudioModeAsync(AUDIO_MODE);
    await setIsAudioActiveAsync(true);
    // On Android, expo-speech takes no audio focus and expo-audio holds it only while it plays.
    if (Platform.OS === 'android' && silencePlayer === null) {
      silencePlayer = createAudioPlayer(SILENCE);
      silencePlayer.loop = true;
      silencePlayer.play();
    }
  }

  async function restoreMusic(): Promise<void> {
    await setIsAudioActiveAsync(false);
    silencePlayer?.remove();
    silencePlayer?.release();
    silencePlayer = null;
  }

  return {
    speak(text) {
      const requestId = ++latestRequestId;
      const onEnd = (): void => enqueue(requestId, restoreMusic);
      enqueue(requestId, async () => {
        await ExpoSpeech.stop();
        await duckMusic();
        ExpoSpeech.speak(text, { language: 'en', onDone: onEnd, onStopped: onEnd, onError: onEnd });
      });
    },

    stop() {
      enqueue(++latestRequestId, async () => {
        await ExpoSpeech.stop();
        await restoreMusic();
      });
    },
  };
}
