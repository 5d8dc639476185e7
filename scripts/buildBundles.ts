// Exports the iOS and Android Hermes bundles, and fails if one contains development or test code.
// Arguments go to `expo export`, for example: npm run build:bundles -- --max-workers 2
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

function exportBundles(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit' },
  );
}

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`Source map not found: directory=${directory}`);

  const mapPath = join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `Bundle contains development code: platform=${platform}\n${developmentSources.join('\n')}`,
    );
  }

  const megabytes = (statSync(mapPath.replace(/\.map$/, '')).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
