import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';
import { EXPO_ENVIRONMENT, getCorsEnvironment } from './dev/commands';
import { TEST_PORTS } from './dev/ports';

// Test data is generated in this process and shown in the browser, so both use one zone.
process.env.TZ = 'America/Chicago';

const reuseExistingServer = !process.env.CI;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${TEST_PORTS.preview}`,
    timezoneId: process.env.TZ,
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 1_200_000 },
  ],
  webServer: [
    {
      cwd: 'server',
      command: `url=$(poetry run python -m scripts.prepare_database --name-suffix e2e) && DATABASE_URL=$url poetry run uvicorn app.main:app --port ${TEST_PORTS.api} --log-level warning`,
      env: getCorsEnvironment(TEST_PORTS.preview),
      url: `http://127.0.0.1:${TEST_PORTS.api}/health`,
      reuseExistingServer,
    },
    {
      cwd: 'dev/preview',
      command: `npx expo export --platform web && npx serve dist --listen tcp://127.0.0.1:${TEST_PORTS.preview} --no-clipboard --no-request-logging --no-compression`,
      env: { ...EXPO_ENVIRONMENT, NO_UPDATE_CHECK: '1' },
      url: `http://127.0.0.1:${TEST_PORTS.preview}`,
      timeout: 900_000,
      reuseExistingServer,
    },
    {
      command: `npx tsx dev/serve-printer.ts ${TEST_PORTS.printer}`,
      url: `http://127.0.0.1:${TEST_PORTS.printer}`,
      reuseExistingServer,
    },
  ],
});
