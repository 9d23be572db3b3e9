// Everything that the app needs from the phone. `src/device/` implements these interfaces.

import type { Fix, Units } from '../domain/model';
import type { SqlConnection } from '../storage/SqlConnection';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the call. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'granted';

export interface HeadingReading {
  /** Degrees clockwise from true north, in [0, 360). */
  headingDeg: number;
  isCalibrated: boolean;
}

/** Only the fixes of recording updates have an elevation. */
export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Asks for the "while in use" permission. */
  requestPermission(): Promise<LocationPermission>;
  isServiceEnabled(): Promise<boolean>;
  /**
   * Sets the receiver of recording updates. A batch can be late, unsorted or repeated. The system
   * keeps JavaScript alive until the returned promise settles.
   */
  setUpdateHandler(handler: (fixes: Fix[]) => Promise<void>): void;
  /** Starts or restarts recording updates, which continue with the screen locked. */
  startUpdates(sampleIntervalS: number): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
  /** Delivers fixes while the app is visible. Silent without permission or location services. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
  /** Silent on a phone without a magnetometer. */
  watchHeading(listener: (reading: HeadingReading) => void): Unsubscribe;
  /** Can reject, and has no timeout. */
  getCurrentFix(): Promise<Fix>;
  /** Returns the system's cached fix of any age. Rejects without permission. */
  getLastKnownFix(): Promise<Fix | null>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface Speech {
  /** Speaks over ducked music, also with the screen locked. Replaces any earlier utterance. */
  speak(text: string): void;
  stop(): void;
}

export interface Sms {
  isAvailable(): Promise<boolean>;
  /**
   * Has no recipient when `phone` is null. Resolves when the composer closes, which does not mean
   * that the message was sent.
   */
  openComposer(phone: string | null, message: string): Promise<void>;
}

export interface InputFile {
  name: string;
  sizeBytes: number;
  /** Yields the content in order, in chunks of bounded size. Each call starts from the beginning. */
  readChunks(): AsyncIterable<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. Never touches the user's original. */
  release(): void;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  /** The text, written as UTF-8 one chunk at a time. */
  chunks: AsyncIterable<string>;
}

export interface Files {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<InputFile[]>;
  /** Writes the file and opens the share sheet. Also resolves when the user cancels the sheet. */
  shareFile(file: OutputFile): Promise<void>;
  /** Reports each file opened with the app from another app, including one that launched it. */
  watchOpenedFiles(listener: (file: InputFile) => void): Unsubscribe;
}

export interface System {
  appVersion: string;
  /** The unit system of the phone's region. */
  localeUnits: Units;
  createUuid(): string;
  setKeepAwake(isEnabled: boolean): void;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system's location switch, or the app's settings where the system allows no more. */
  openLocationSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  /** True when Android may delay the app's background work. False on iOS. */
  isBatteryOptimized(): Promise<boolean>;
}

export interface Adapters {
  clock: Clock;
  /** Opens the database file. Called again only after an earlier call rejected. */
  openDatabase(): Promise<SqlConnection>;
  location: LocationProvider;
  /** Small values that are not worth a backup. */
  preferences: KeyValueStore;
  secureStore: KeyValueStore;
  haptics: Haptics;
  speech: Speech;
  sms: Sms;
  files: Files;
  system: System;
}
