import { playwright } from '@vitest/browser-playwright'
import { defineConfig } from 'vitest/config'
import { reactNativeWeb } from './dev/preview/viteConfig.ts'
import { findChromium } from './test/support/chromium.ts'

const limits = { hookTimeout: 60_000, testTimeout: 60_000 }

export default defineConfig({
  test: {
    // Each file starts a server with a pool of its own, and PostgreSQL's connections are few.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...limits,
          name: 'node',
          include: ['test/**/*.test.ts'],
          exclude: ['test/bundle/**', 'test/screens/**'],
          globalSetup: ['test/support/globalSetup.ts', 'test/support/buildServer.ts'],
        },
      },
      {
        ...reactNativeWeb,
        test: {
          ...limits,
          name: 'screens',
          include: ['test/screens/**/*.test.{ts,tsx}'],
          globalSetup: ['test/support/chromium.ts'],
          expect: { poll: { timeout: 15_000 } },
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          browser: {
            enabled: true,
            headless: true,
            instances: [{ browser: 'chromium' }],
            provider: playwright({
              launchOptions: { executablePath: findChromium() },
              contextOptions: { reducedMotion: 'reduce', timezoneId: 'Asia/Qatar' },
            }),
            viewport: { width: 390, height: 844 },
          },
        },
      },
    ],
  },
})
