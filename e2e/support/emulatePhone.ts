import type { Page } from '@playwright/test';

import { TEXT_SCALE, VIEWPORT } from './environment';

/** A tall phone has a notch and a home indicator, and a small one has thin system bars. */
const INSETS = VIEWPORT.height >= 800 ? { top: 47, bottom: 34 } : { top: 24, bottom: 16 };

// Icons keep their size, as they do on a phone.
const TEXT_SCALE_CSS = `
  body { text-size-adjust: ${TEXT_SCALE * 100}%; }
  svg, [style*='material-community'] { text-size-adjust: 100%; }`;

/** Draws the clock and the home indicator, so that a screenshot shows what they would cover. */
export const SYSTEM_BARS_CSS = `
  html::before, html::after { position: fixed; z-index: 10000; color: #000; }
  html::before { content: '9:41'; top: 0; left: 32px; font: 15px/${INSETS.top}px Inter_600SemiBold; }
  html::after {
    content: ''; bottom: 7px; left: 33%; right: 33%; height: 5px;
    border-radius: 3px; background: currentColor;
  }
  @media (prefers-color-scheme: dark) { html::before, html::after { color: #fff; } }`;

/** Gives every document of `page` safe-area insets and the configured text size. */
export async function emulatePhone(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, TEXT_SCALE_CSS);
}
