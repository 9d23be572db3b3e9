import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeech } from './deviceSpeech';

jest.mock('../../assets/silence.wav', () => 1);
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

/** The synthesizer's queue. */
let utterances: { text: string; options?: ExpoSpeech.SpeechOptions }[];
let isSessionActive: boolean;
let playingCount: number;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));
const getQueuedTexts = () => utterances.map(({ text }) => text);
/** iOS ducks while the session is active, and Android while a player plays. */
const isMusicDucked = () => (Platform.OS === 'ios' ? isSessionActive : playingCount > 0);

async function startSpeaking(text = 'One kilometer.') {
  const speech = createDeviceSpeech();
  speech.speak(text);
  await flushPromises();
  return speech;
}

beforeEach(() => {
  utterances = [];
  isSessionActive = false;
  playingCount = 0;
  jest.mocked(ExpoSpeech.speak).mockImplementation((text, options) => {
    utterances.push({ text, options });
  });
  jest.mocked(ExpoSpeech.stop).mockImplementation(async () => {
    utterances.splice(0).forEach(({ options }) => options?.onStopped?.());
  });
  jest.mocked(setIsAudioActiveAsync).mockImplementation(async (isActive) => {
    isSessionActive = isActive;
  });
  const player = { play: () => playingCount++, remove() {}, release: () => playingCount-- };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
});

test('speaks over ducked music', async () => {
  await startSpeaking();
  expect(getQueuedTexts()).toEqual(['One kilometer.']);
  expect(isMusicDucked()).toBe(true);
});

test('speaks with the screen locked and the phone on silent', async () => {
  await startSpeaking();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

test.each(['onDone', 'onError'] as const)('restores the music after %s', async (callback) => {
  await startSpeaking();
  utterances[0].options?.[callback]?.(new Error('No speech engine.'));
  await flushPromises();
  expect(isMusicDucked()).toBe(false);
});

test('speaks only the last of several cues', async () => {
  const speech = await startSpeaking();
  speech.speak('Two kilometers.');
  speech.speak('Off route.');
  await flushPromises();
  expect(getQueuedTexts()).toEqual(['Off route.']);
});

test('keeps the music ducked when a cue replaces another', async () => {
  const speech = await startSpeaking();
  speech.speak('Off route.');
  await flushPromises();
  expect(isMusicDucked()).toBe(true);
});

test('ends the cue and restores the music on stop', async () => {
  const speech = await startSpeaking();
  speech.stop();
  await flushPromises();
  expect(getQueuedTexts()).toEqual([]);
  expect(isMusicDucked()).toBe(false);
});

test('skips a cue during a phone call and speaks the next one', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('Insufficient priority.'));
  const speech = await startSpeaking();
  expect(getQueuedTexts()).toEqual([]);
  speech.speak('Two kilometers.');
  await flushPromises();
  expect(getQueuedTexts()).toEqual(['Two kilometers.']);
  warn.mockRestore();
});
