import {defineConfig} from '@playwright/test';
import {execFileSync} from 'node:child_process';

const devPort = Number(process.env.PORT ?? 8080);
const previewPort = devPort + 1000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: {timeout: 15_000},
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim(),
    },
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    // Most tests use the production build, which loads faster. This keeps `npm run dev` working too.
    {
      name: 'dev-server',
      testMatch: 'catalog.spec.ts',
      use: {baseURL: `http://127.0.0.1:${devPort}`},
    },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: [
    {command: 'npm run dev', port: devPort, reuseExistingServer: true},
    {
      command: 'npm run preview',
      port: previewPort,
      env: {PORT: String(previewPort)},
      timeout: 300_000,
    },
  ],
});
