import { defineConfig } from 'vitest/config'

// Separate from `npm test` because these tests read the output of `npm run bundle`.
export default defineConfig({
  test: {
    include: ['test/bundle/*.test.ts'],
    globalSetup: ['test/support/globalSetup.ts'],
    expect: { poll: { timeout: 15_000 } },
    hookTimeout: 60_000,
    testTimeout: 60_000,
  },
})
