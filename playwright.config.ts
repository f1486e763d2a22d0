import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const findChromium = () =>
  execFileSync(
    'sh',
    [
      '-c',
      'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome || { echo "Chromium is not on PATH; set CHROMIUM_PATH" >&2; exit 1; }',
    ],
    { encoding: 'utf8' },
  ).trim();

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/harness/globalSetup.ts',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 1),
  retries: 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts' },
  ],
});
