/** Exports the Android and iOS JavaScript bundles, and fails if either contains development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|bench|scripts|functions)\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] })
          .sources,
    );
}

execFileSync(
  'expo',
  [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    '--no-bytecode',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Guards against a change of the path format, which would make the next check pass vacuously.
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`Source map does not list /app/App.tsx: platform=${platform}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(
      `Bundle contains development code: platform=${platform}, sources=${developmentSources.join(', ')}`,
    );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
