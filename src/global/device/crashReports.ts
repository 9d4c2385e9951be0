import type { CrashReports } from '../services/phone'
import { scrubError } from './scrubError'

export type Hermes = {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean
    onUnhandled(id: number, reason: unknown): void
    onHandled(): void
  }): void
}

/** Puts `scrubError` in front of fatal errors, unhandled rejections and recorded errors alike. */
export function createCrashReports(
  send: (error: Error) => void,
  errorUtils: typeof ErrorUtils,
  hermes: Hermes,
): CrashReports {
  function record(error: unknown): void {
    send(scrubError(error))
  }

  const crash = errorUtils.getGlobalHandler()
  errorUtils.setGlobalHandler((error, isFatal) => crash(scrubError(error), isFatal))
  // Crashlytics tracks the rejections of a Promise polyfill that Hermes does not use.
  hermes.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => record(reason),
    onHandled: () => {},
  })

  return { record }
}
