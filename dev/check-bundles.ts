/** `npm run check:bundles` exports the Android and iOS bundles, and checks their size and contents. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_ENVIRONMENT } from './commands';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bytecodePath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')) ?? '',
  );
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const { size } = statSync(bytecodePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  const developmentSources = ownSources.filter((source) => /(^|\/)(dev|test|e2e)\//.test(source));
  if (ownSources.length === 0) throw new Error(`The ${platform} source map lists no app module`);
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: { ...process.env, ...EXPO_ENVIRONMENT, API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  },
);
PLATFORMS.forEach(checkBundle);
