import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './chromium';

const PORT = 4817;
const VITE_CONFIG = '--config dev/vite.config.mjs --logLevel error';

export default defineConfig({
  outputDir: '../build/e2e',
  reporter: 'list',
  // Software WebGL keeps two cores busy with one page.
  workers: 1,
  timeout: 180000,
  expect: { timeout: 60000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1100, height: 900 },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    cwd: '..',
    command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300000,
  },
});
