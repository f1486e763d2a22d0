import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [directory, ...playwrightArguments] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: npm run screenshots -- DIRECTORY [FILE_FILTER] [--grep TITLE_PATTERN]');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', ...playwrightArguments, '--project=screenshots'],
  {
    stdio: 'inherit',
    env: { DEMO_HISTORY_DAYS: '366', ...process.env, SCREENSHOT_DIRECTORY: resolve(directory) },
  },
);
process.exit(status ?? 1);
