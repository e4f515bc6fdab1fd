import { test as baseTest, expect } from '@playwright/test';
import { createPreviewDriver } from './previewDriver';

/** Provides the preview driver as `app`, and fails on a console error or an outside request. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && problems.push(message.text()),
    );
    await page.route(
      url => url.hostname !== 'localhost',
      route => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await provideFixture(createPreviewDriver(page));

    expect(problems).toEqual([]);
  },
});
