import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 350;

/** Waits until the DOM has stopped changing, apart from the stopwatch and spinners. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    (quietPeriodMs) =>
      new Promise<void>((resolve) => {
        const finish = () => {
          observer.disconnect();
          resolve();
        };
        let timer = setTimeout(finish, quietPeriodMs);
        const observer = new MutationObserver((mutations) => {
          const isContinuous = ({ target }: MutationRecord) =>
            target.parentElement?.closest('[role=timer], [role=progressbar]');
          if (mutations.every(isContinuous)) return;
          clearTimeout(timer);
          timer = setTimeout(finish, quietPeriodMs);
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
          characterData: true,
        });
      }),
    QUIET_PERIOD_MS,
  );
}
