import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE_SCREEN } from './scripts/node/web-export';
import { SITE_URL } from './test/browser/site';

export default defineConfig({
    testDir: 'test/browser',
    globalSetup: './test/browser/site.ts',
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    // Generous, so that a busy machine fails nothing: no test here measures time.
    timeout: 180_000,
    expect: { timeout: 60_000 },
    use: { ...PHONE_SCREEN, baseURL: SITE_URL, launchOptions: chromiumOptions() },
});
