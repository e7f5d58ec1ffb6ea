/** Shell commands shared by `npm run dev`, the end-to-end tests and the benchmarks. */
import { execFileSync } from 'node:child_process';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Creates and migrates the database in `DATABASE_URL`, or recreates a sibling with `nameSuffix`.
 * Returns its URL. If PostgreSQL does not answer, it prints one line and throws.
 */
export function prepareDatabase(nameSuffix?: string): string {
  const suffixArguments = nameSuffix ? ['--name-suffix', nameSuffix] : [];
  const scriptArguments = ['run', 'python', '-m', 'scripts.prepare_database', ...suffixArguments];
  return execFileSync('poetry', scriptArguments, {
    cwd: 'server',
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

export function getCorsEnvironment(previewPort: number): Record<string, string> {
  return {
    CORS_ORIGINS: JSON.stringify([
      `http://localhost:${previewPort}`,
      `http://127.0.0.1:${previewPort}`,
    ]),
  };
}
