// The preview's DOM code. Callers check `Platform.OS` first.

import { getDocumentAsync } from 'expo-document-picker';
import { BackHandler, TextInput } from 'react-native';

import type { Files } from '../../src/services/adapters';
import { createInputFile } from '../fakes/createFakeFiles';

/** Adds the React Native functions that the app's libraries call and react-native-web lacks. */
export function installBrowserPolyfills(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  BackHandler.addEventListener = () => ({ remove() {} });

  // As on a phone, a covered screen keeps its layout, without which FlashList measures no height,
  // and a switch that is on does not get react-native-web's teal thumb.
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
    [style*='rgb(0, 150, 136)'] { background-color: white !important; }`;
  document.head.append(style);
}

/** Makes `AppState` report that the app is active again, as after a visit to the system settings. */
export function emitAppActivation(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export interface FrameLayout {
  width: number;
  height: number;
  radius: number;
  /** The space that stays free to the right of the frame. */
  marginRight: number;
  backdropColor: string;
}

/**
 * Shrinks `body` to a phone and returns a function that undoes it. react-native-web appends each
 * `Modal` to `body` with a fixed position, and the transform makes `body` its containing block.
 */
export function showPhoneFrame(layout: FrameLayout): () => void {
  const style = document.createElement('style');
  style.textContent = `
    html { display: flex; align-items: center; justify-content: center; }
    html { background: ${layout.backdropColor}; }
    body {
      width: ${layout.width}px;
      height: min(${layout.height}px, 100% - 48px);
      margin-right: ${layout.marginRight}px;
      border-radius: ${layout.radius}px;
      box-shadow: 0 0 0 8px black, inset 0 0 0 1px black;
      transform: translateZ(0);
    }
    body > :not(#root) > div { border-radius: ${layout.radius}px; contain: paint; }`;
  document.head.append(style);
  return () => style.remove();
}

export const browserFiles: Pick<Files, 'pickFiles' | 'shareFile'> = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return Promise.all(
      (assets ?? []).map(async ({ name, uri }) =>
        createInputFile(name, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
      ),
    );
  },

  async shareFile({ name, mimeType, chunks }) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
