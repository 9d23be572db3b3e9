// The settings that the browser tests read from the environment.

import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function parseViewport(text: string): { width: number; height: number } {
  const match = /^(\d+)x(\d+)$/.exec(text);
  if (!match) throw new Error(`PREVIEW_VIEWPORT must have the form 360x640, but is "${text}".`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

export const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const VIEWPORT = parseViewport(process.env.PREVIEW_VIEWPORT ?? '390x844');
export const TEXT_SCALE = Number(process.env.PREVIEW_TEXT_SCALE ?? 1);
export const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH.');
  return executablePath;
}
