import { test as base } from 'vitest'
import { createReportFixture, type ReportFixture } from './reports'
import { startStudio, type Studio } from './studio'

/** Reports aggregate the whole database, so each test gets its own. */
export const test = base.extend<{ studio: Studio; fixture: ReportFixture }>({
  studio: async ({}, use) => {
    const studio = await startStudio()
    await use(studio)
    await studio.stop()
  },
  fixture: async ({ studio }, use) => use(await createReportFixture(studio)),
})
