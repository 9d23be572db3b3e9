import { readFile } from 'node:fs/promises';

import type { PreviewDriver } from './PreviewDriver';

export interface TextFile {
  name: string;
  text: string;
}

/** Presses the button `buttonName` and gives `files` to the file chooser that it opens. */
export async function chooseFiles(
  preview: PreviewDriver,
  buttonName: string,
  files: readonly TextFile[],
): Promise<void> {
  const chooserEvent = preview.page.waitForEvent('filechooser');
  await preview.press(buttonName);
  const chooser = await chooserEvent;
  await chooser.setFiles(
    files.map(({ name, text }) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })),
  );
}

/** Presses the button `buttonName` and returns the file that it downloads. */
export async function downloadFile(preview: PreviewDriver, buttonName: string): Promise<TextFile> {
  const downloadEvent = preview.page.waitForEvent('download');
  await preview.press(buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
