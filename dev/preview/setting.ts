import { useSyncExternalStore } from 'react'

export type Setting<Value> = {
  get: () => Value
  set: (value: Value) => void
  watch: (listener: () => void) => () => void
}

/** A fact about the pretend phone. It belongs to one browser tab, and outlasts a reload. */
export function createSetting<Value>(name: string, initial: Value): Setting<Value> {
  const key = `preview:${name}`
  let last: { json: string | null; value: Value } = { json: null, value: initial }
  return {
    get() {
      const json = sessionStorage.getItem(key)
      if (json !== last.json) last = { json, value: json ? (JSON.parse(json) as Value) : initial }
      return last.value
    },
    set(value) {
      sessionStorage.setItem(key, JSON.stringify(value))
      dispatchEvent(new StorageEvent('storage', { key }))
    },
    watch(listener) {
      const onStorage = (event: StorageEvent): void => {
        if (event.key === key) listener()
      }
      addEventListener('storage', onStorage)
      return () => removeEventListener('storage', onStorage)
    },
  }
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  return useSyncExternalStore(setting.watch, setting.get)
}
