import { expect, test } from './support/test';

test('keeps a typed weight and the units across a relaunch', async ({ preview }) => {
  await preview.open({ library: 'empty' });
  await preview.press('Settings', 'tab');
  const weightField = preview.getControl('Body weight', 'textbox');
  await weightField.fill('80,5');
  await preview.press('Imperial', 'radio');
  await expect(weightField).toHaveValue('177.5');

  await preview.relaunch();
  await preview.press('Settings', 'tab');

  await expect(weightField).toHaveValue('177.5');
});

test('toggles a switch once for a tap on its thumb', async ({ preview }) => {
  await preview.open({ library: 'empty' });
  await preview.press('Settings', 'tab');
  const row = preview.getControl('Auto-pause', 'switch');
  const { width, height } = (await row.boundingBox())!;

  await row.click({ position: { x: width - 10, y: height / 2 } });

  await expect(row).not.toBeChecked();
});
