import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const screenshotProjects = ['large', 'small'].map(deviceName => ({
  name: `screenshots-${deviceName}`,
  testMatch: '*.screenshots.ts',
  use: { deviceName, contextOptions: { reducedMotion: 'reduce' as const } },
}));

export default defineConfig<{ deviceName: string }>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // The catalog links to video sites; the tests stay on this computer.
      args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.ts' }, ...screenshotProjects],
  webServer: [
    {
      command: 'poetry -C server run python -m dev --temporary',
      env: { PORT: String(API_PORT), DEV_HOST: 'localhost' },
      url: `${API_URL}/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `serve dev/dist --single --no-clipboard --no-compression --listen tcp://localhost:${PREVIEW_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
    },
  ],
});
