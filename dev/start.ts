/** `npm run dev`. With `--memory`, the in-memory API replaces the Python server and PostgreSQL. */
import { concurrently } from 'concurrently';
import waitOn from 'wait-on';

import { EXPO_ENVIRONMENT, getCorsEnvironment, prepareDatabase } from './commands';
import { createDemoAccount, DEMO_CREDENTIALS } from './demo-account';
import { DEV_PORTS } from './ports';

const STARTUP_TIMEOUT_MS = 120_000;
const API_URL = `http://127.0.0.1:${DEV_PORTS.api}`;

async function startDevelopment(usesMemoryApi: boolean): Promise<void> {
  if (!usesMemoryApi) {
    try {
      prepareDatabase();
    } catch (error) {
      // The script prints its own failures. A missing executable prints nothing.
      if ((error as NodeJS.ErrnoException).code === 'ENOENT')
        console.error('Poetry is not on PATH. See README.md.');
      process.exit(1);
    }
  }

  // The API listens on every interface, so that a phone on the same network reaches it.
  const apiCommand = usesMemoryApi
    ? `tsx dev/serve-memory-api.ts ${DEV_PORTS.api}`
    : `poetry -C server run uvicorn app.main:app --host 0.0.0.0 --port ${DEV_PORTS.api} --reload --reload-dir app --no-access-log`;
  const { commands, result } = concurrently(
    [
      { name: 'api', command: apiCommand, env: getCorsEnvironment(DEV_PORTS.preview) },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${DEV_PORTS.phone}`,
        env: EXPO_ENVIRONMENT,
      },
      {
        name: 'preview',
        command: `expo start dev/preview --port ${DEV_PORTS.preview}`,
        env: EXPO_ENVIRONMENT,
      },
      { name: 'printer', command: `tsx dev/serve-printer.ts ${DEV_PORTS.printer}` },
    ],
    { killOthersOn: ['failure'], prefixColors: 'auto' },
  );
  result.catch(() => process.exit(1));

  try {
    const resources = [
      `http-get://127.0.0.1:${DEV_PORTS.api}/health`,
      `tcp:localhost:${DEV_PORTS.preview}`,
    ];
    await waitOn({ resources, timeout: STARTUP_TIMEOUT_MS });
    await createDemoAccount(API_URL);
  } catch (error) {
    console.error(error);
    commands.forEach((command) => command.kill());
    return;
  }
  console.log(`
  Preview     http://localhost:${DEV_PORTS.preview}
  Phone       development build, server port ${DEV_PORTS.phone} on this computer
  API         http://localhost:${DEV_PORTS.api}
  Demo login  ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
`);
}

void startDevelopment(process.argv.includes('--memory'));
