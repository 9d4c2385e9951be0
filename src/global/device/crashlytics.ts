import { getApps } from '@react-native-firebase/app'
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'
import type { CrashReports } from '../services/phone'
import { createCrashReports, type Hermes } from './crashReports'

export function startCrashlytics(): CrashReports {
  // There is no Firebase app in a build without the studio's config files.
  if (getApps().length === 0) return { record: () => {} }

  // This installs Crashlytics' own global handler, which ours must wrap, so it comes first.
  const crashlytics = getCrashlytics()
  return createCrashReports(
    (error) => recordError(crashlytics, error),
    ErrorUtils,
    HermesInternal as Hermes,
  )
}
