import { defineConfig } from '@playwright/test'
import { findChromium } from './test/support/chromium'

export default defineConfig({
  globalSetup: [
    './test/support/chromium.ts',
    './test/support/globalSetup.ts',
    './test/support/buildPreview.ts',
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Qatar',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: Number(process.env.SHOT_SCALE ?? 1) },
    },
  ],
})
