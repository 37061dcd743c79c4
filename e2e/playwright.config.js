import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/find-chromium';

const rootDirectory = path.join(__dirname, '..');

// Runs with different E2E_PORT values share no server, build or results.
const port = process.env.E2E_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;
const buildDirectory = path.join(rootDirectory, 'build', 'e2e', port);
const viteOptions = `--config dev/vite.config.mjs --outDir "${buildDirectory}" --logLevel error`;

export default defineConfig({
  outputDir: path.join(rootDirectory, 'test-results', port),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    // A new context costs more than most tests. The preview keeps all its state
    // in memory, so each navigation isolates a test from the previous one.
    reuseContext: true,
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
      `npx vite build ${viteOptions} && ` +
      `npx vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    cwd: rootDirectory,
    url: baseURL,
  },
});
