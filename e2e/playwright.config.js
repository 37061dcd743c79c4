import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/find-chromium';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PORT = 4391;
const BASE_URL = `http://127.0.0.1:${PORT}`;
// outDir is relative to Vite's root, dev/.
const VITE_OPTIONS =
  '--config dev/vite.config.mjs --outDir ../build/e2e --logLevel error';

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
  ],
  // Unlike the dev server, a build does not reload when a source file changes.
  webServer: {
    command:
      `npx vite build ${VITE_OPTIONS} && ` +
      `npx vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PORT} --strictPort`,
    cwd: ROOT_DIRECTORY,
    url: BASE_URL,
  },
});
