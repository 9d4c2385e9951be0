import { readFileSync } from 'node:fs'
import { createContext, runInContext } from 'node:vm'

type Options = {
  bundlePath: string
  /** By module name. Null is a module that the platform does not provide. */
  nativeModules: Record<string, object | null>
  uiManager: object
  errors: string[]
}

const LOG_LEVEL_WARNING = 2
const FRAME_MS = 16
const MISSING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'WebAssembly',
]

/** Evaluates a bundle in a context with React Native's host bindings and no browser or Node globals. */
export function startRuntime({ bundlePath, nativeModules, uiManager, errors }: Options) {
  const callableModules = new Map<string, () => object>()
  let isStopped = false

  function createTimerFunction(schedule) {
    return (callback, delayMs, ...args) => {
      const timer = schedule(() => (isStopped ? clearTimeout(timer) : callback(...args)), delayMs)
      return Number(timer.unref())
    }
  }

  /** A method that `nativeModules` does not define resolves to undefined. */
  function getNativeModule(name: string) {
    if (nativeModules[name] === null) return null
    return new Proxy(nativeModules[name] ?? {}, {
      get: (module, key) => module[key] ?? (async () => {}),
    })
  }

  const scheduleTimeout = createTimerFunction(setTimeout)
  const context = createContext({
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, getModule) => callableModules.set(name, getModule),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager,
    nativeLoggingHook: (message, level) => level >= LOG_LEVEL_WARNING && errors.push(message),
    nativeModuleProxy: new Proxy({}, { get: (_target, name: string) => getNativeModule(name) }),
    setTimeout: scheduleTimeout,
    setInterval: createTimerFunction(setInterval),
    requestAnimationFrame: (callback) => scheduleTimeout(callback, FRAME_MS, performance.now()),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  })
  for (const name of MISSING_IN_HERMES) runInContext(`delete ${name}`, context)
  runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath })

  return {
    callModule(name: string, method: string, ...args: unknown[]) {
      const module = callableModules.get(name)()
      if (!isStopped) module[method](...args)
    },
    stop: () => void (isStopped = true),
  }
}
