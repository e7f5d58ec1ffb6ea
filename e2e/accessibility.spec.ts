import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCENES } from './scenes';
import { test } from './support/fixtures';
import { waitUntilSettled } from './support/wait-until-settled';

for (const colorScheme of ['dark', 'light'] as const) {
  for (const [sceneName, runScene] of Object.entries(SCENES)) {
    test(`the ${sceneName} screens have no serious accessibility violation in ${colorScheme}`, async ({
      openPhone,
    }) => {
      const violations: string[] = [];

      await runScene({
        openPhone: (options) => openPhone({ ...options, colorScheme }),
        async capture({ page }, name) {
          await waitUntilSettled(page);
          const results = await new AxeBuilder({ page })
            .options({ resultTypes: ['violations'] })
            .analyze();
          for (const { id, impact, nodes } of results.violations) {
            if (impact === 'serious' || impact === 'critical')
              violations.push(`${name}: ${id}: ${nodes[0]?.html}`);
          }
        },
      });

      expect(violations).toEqual([]);
    });
  }
}
