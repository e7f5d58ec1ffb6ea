/** `npm run screenshots` writes every screen and state to screenshots/<variant>/. */
import type { Page } from '@playwright/test';

import { SCENES } from './scenes';
import { denseScene } from './scenes/dense-scene';
import type { Scene } from './scenes/scene';
import { type PhoneOptions, test } from './support/fixtures';
import { waitUntilSettled } from './support/wait-until-settled';

interface Variant {
  scenes: Record<string, Scene>;
  options: PhoneOptions;
  textScale?: number;
}

const DENSE_SCENES = { dense: denseScene };

const VARIANTS: Record<string, Variant> = {
  dark: { scenes: SCENES, options: { colorScheme: 'dark' } },
  light: { scenes: SCENES, options: { colorScheme: 'light' } },
  'small-dark': {
    scenes: DENSE_SCENES,
    options: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  },
  'large-light': {
    scenes: DENSE_SCENES,
    options: { colorScheme: 'light', viewport: { width: 430, height: 932 } },
  },
  'large-text-light': { scenes: DENSE_SCENES, options: { colorScheme: 'light' }, textScale: 1.5 },
};

/** A browser has no system text size, so this scales each text element as a phone would. */
function scaleText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const isFixedSize =
        !fontFamily.includes('Inter') || element.closest('div:has(> input[aria-label=Amount])');
      if (isFixedSize) continue;
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}

for (const [variantName, { scenes, options, textScale }] of Object.entries(VARIANTS)) {
  for (const [sceneName, runScene] of Object.entries(scenes)) {
    test(`${variantName}: ${sceneName}`, async ({ openPhone }) => {
      await runScene({
        openPhone: (sceneOptions) => openPhone({ ...sceneOptions, ...options }),
        async capture({ page }, name) {
          // The pointer would leave a hover highlight that no phone shows.
          await page.mouse.move(0, 0);
          await waitUntilSettled(page);
          if (textScale) await scaleText(page, textScale).then(() => waitUntilSettled(page));
          await page.screenshot({
            path: `screenshots/${variantName}/${sceneName}-${name}.png`,
            animations: 'disabled',
          });
        },
      });
    });
  }
}
