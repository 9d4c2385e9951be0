import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { setupListeners } from '@reduxjs/toolkit/query'
import { persistReducer, persistStore } from 'redux-persist'
import { watchForeground } from '../global/hooks/useForeground'
import type { Services } from '../global/services'
import { api } from './api/api'
import type { Extra } from './api/baseQuery'
import { createWriteKeys } from './api/writeKeys'
import { listenForClasses } from './classes/listeners'
import { listenForConnection } from './connection/listeners'
import { networkChanged, selectOnline } from './connection/slice'
import { listenForNotices } from './notices/listeners'
import { createPersistConfig } from './persistence'
import { type RootState, rootReducer } from './rootReducer'
import { listenForSession } from './session/listeners'
import { restoreSession } from './session/restoreSession'
import type { AppDispatch, AppStore, Listen } from './types'

export type OpenStore = {
  store: AppStore
  /** Resolves once every change so far is saved. */
  flush: () => Promise<unknown>
  close: () => void
}

const areaListeners = [listenForSession, listenForConnection, listenForClasses, listenForNotices]

function refreshOnReturn(store: AppStore, listen: Listen): () => void {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    listen({
      predicate: (_, state, before) => selectOnline(state) && !selectOnline(before),
      effect: () => void dispatch(onOnline()),
    })
    return watchForeground(() => dispatch(onFocus()))
  })
}

/** Makes a store, and resolves once it holds what the phone had saved. */
export async function openStore(services: Services): Promise<OpenStore> {
  const extra: Extra = { services, writeKeys: createWriteKeys() }
  const listeners = createListenerMiddleware<RootState, AppDispatch, Extra>({
    extra,
    onError: (error) => services.crashReports.record(error),
  })
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services), rootReducer),
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action, and Immer already freezes the state.
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  })
  areaListeners.forEach((start) => start(listeners.startListening))

  const flush = await new Promise<OpenStore['flush']>((resolve) => {
    const persistor = persistStore(store, null, () => resolve(() => persistor.flush()))
  })
  await store.dispatch(restoreSession())

  const stops = [
    services.network.watch((up) => store.dispatch(networkChanged(up))),
    refreshOnReturn(store, listeners.startListening),
    listeners.clearListeners,
  ]
  return { store, flush, close: () => stops.forEach((stop) => stop()) }
}
