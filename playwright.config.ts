import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import {
  API_URL,
  OPENID_ISSUER,
  PORTS,
  PREVIEW_URL,
} from './e2e/support/servers';

const VITE_OPTIONS = '--config dev/vite.config.ts --logLevel error';
const gracefulShutdown = { signal: 'SIGTERM', timeout: 20_000 } as const;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'samples', testDir: 'e2e/support', testMatch: 'samples.setup.ts' },
    { name: 'seed', testDir: 'e2e/support', testMatch: 'seed.setup.ts' },
    { name: 'flows', testDir: 'e2e/flows', dependencies: ['samples'] },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['samples', 'seed'],
    },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev --e2e --port ${PORTS.api} --mail-port ${PORTS.mail}`,
      env: { OIDC_ISSUER: OPENID_ISSUER },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown,
    },
    {
      command: 'tsx dev/openIdProvider.ts',
      env: { OPENID_PORT: String(PORTS.openId) },
      url: `${OPENID_ISSUER}/.well-known/openid-configuration`,
      gracefulShutdown,
    },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
      env: { PREVIEW_PORT: String(PORTS.preview), PREVIEW_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 300_000,
      gracefulShutdown,
    },
  ],
});
