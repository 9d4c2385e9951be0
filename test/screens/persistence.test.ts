import { configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'
import { beforeEach, expect, test, vi } from 'vitest'
import { browserServices } from '../../dev/preview/services/browserServices'
import { createPersistConfig } from '../../src/redux/persistence'
import { rootReducer } from '../../src/redux/rootReducer'
import { sessionApi } from '../../src/redux/session/endpoints'

const STORAGE_KEY = 'persist:nabda'
const waiver = { version: 1, text: 'Ride safely', textAr: '' }
const selectWaiver = sessionApi.endpoints.readWaiver.select()

beforeEach(() => sessionStorage.clear())

/** Writes the storage format of version 1, which every later version must be able to read. */
function writeVersionOneState(cachedWaiver: object = waiver) {
  const cacheEntry = { status: 'fulfilled', endpointName: 'readWaiver', data: cachedWaiver }
  return browserServices.storage.setItem(
    STORAGE_KEY,
    JSON.stringify({
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
      preferences: JSON.stringify({ language: 'ar' }),
      api: JSON.stringify({ 'offline/readWaiver/null': cacheEntry }),
    }),
  )
}

async function rehydrateState(migrations?) {
  const config = createPersistConfig(browserServices, migrations)
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    middleware: () => [],
  })
  const persistor = persistStore(store)
  await vi.waitUntil(() => persistor.getState().bootstrapped)
  await persistor.flush()
  return store.getState()
}

test('preferences written by version 1 are restored', async () => {
  await writeVersionOneState()
  expect((await rehydrateState()).preferences.language).toBe('ar')
})

test('a cached response written by version 1 is restored', async () => {
  await writeVersionOneState()
  expect(selectWaiver(await rehydrateState()).data).toEqual(waiver)
})

test('a cached response that violates the current contract is discarded', async () => {
  await writeVersionOneState({ revision: 1, body: 'Ride safely' })
  expect(selectWaiver(await rehydrateState()).data).toBeUndefined()
})

test('a new migration transforms the state of an earlier version', async () => {
  await writeVersionOneState()
  const migrate = (state) => ({ ...state, preferences: { language: 'en' } })

  const state = await rehydrateState({ 2: migrate })

  expect(state.preferences.language).toBe('en')
})

test('a migration runs only on the first launch after an update', async () => {
  await writeVersionOneState()
  const migrate = vi.fn((state) => state)

  await rehydrateState({ 2: migrate })
  await rehydrateState({ 2: migrate })

  expect(migrate).toHaveBeenCalledOnce()
})

test('truncated JSON in storage gives the initial state', async () => {
  await browserServices.storage.setItem(STORAGE_KEY, '{"preferences":"{\\"langu')
  expect((await rehydrateState()).preferences.language).toBeNull()
})
