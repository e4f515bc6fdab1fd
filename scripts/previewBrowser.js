import { chromium } from '@playwright/test';
import { build, preview } from 'vite';
import { getLaunchOptions } from '../e2e/chromium';

const VITE_OPTIONS = { configFile: 'dev/vite.config.mjs', logLevel: 'error' };

/** Serves a production build of the preview, and runs `runTask({ browser, baseURL })`. */
export async function runWithPreviewBrowser(runTask) {
  await build(VITE_OPTIONS);
  const server = await preview({ ...VITE_OPTIONS, preview: { port: 0 } });
  let browser;
  try {
    browser = await chromium.launch(getLaunchOptions());
    await runTask({ browser, baseURL: server.resolvedUrls.local[0] });
  } finally {
    await browser?.close();
    await server.close();
  }
}
