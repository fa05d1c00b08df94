import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LOCAL } from '../../dev/stack/environment';
import { addresses } from '../support/stack';
import { launchOptions } from './support/chromium';

export default defineConfig({
  outputDir: path.join(LOCAL, 'browser-results'),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: addresses.appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: launchOptions(),
  },
  projects: [
    { name: 'phone', testMatch: '*.spec.ts', teardown: 'audit' },
    { name: 'audit', testMatch: '*.audit.ts' },
  ],
});
