import { afterAll, beforeAll, beforeEach } from 'vitest'
import { startStudio, type Studio, type StudioOptions, TEST_NOW } from './studio'

/** One studio for a file or a `describe`. Each test starts at the same time of day. */
export function sharedStudio(options: StudioOptions = {}) {
  const studio = {} as Studio
  beforeAll(async () => void Object.assign(studio, await startStudio(options)))
  beforeEach(() => studio.clock.set(options.now ?? TEST_NOW))
  afterAll(() => studio.stop())
  return studio
}
