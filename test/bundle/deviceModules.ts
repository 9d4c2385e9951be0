import { randomBytes } from 'node:crypto'
import { WINDOW_FRAME } from './fabric'

type Options = { language: 'en' | 'ar'; token?: string; announcements: string[]; errors: string[] }

const windowMetrics = { ...WINDOW_FRAME, scale: 1, fontScale: 1 }

const defineConstants = (constants: object) => ({ ...constants, getConstants: () => constants })

/** The native modules whose return values the app or its libraries read. */
export function createDeviceModules({ language, token, announcements, errors }: Options) {
  const storage = new Map([
    ['device.hasToken', 'true'],
    ['persist:nabda', JSON.stringify({ preferences: JSON.stringify({ language }) })],
  ])
  const accessibility = { announceForAccessibility: (text) => void announcements.push(text) }

  return {
    AccessibilityInfo: accessibility,
    AccessibilityManager: accessibility,
    AppState: defineConstants({ initialAppState: 'active' }),
    DeviceInfo: defineConstants({ Dimensions: { window: windowMetrics, screen: windowMetrics } }),
    ExceptionsManager: { reportException: ({ message }) => void errors.push(message) },
    I18nManager: defineConstants({ isRTL: language === 'ar', doLeftAndRightSwapInRTL: true }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    // React Native uses a flag's default when its getter returns undefined.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    NativeRNFBTurboApp: defineConstants({ NATIVE_FIREBASE_APPS: [], FIREBASE_RAW_JSON: '{}' }),
    NotifeeApiModule: {
      getNotificationSettings: async () => ({ authorizationStatus: 1 }),
      getTriggerNotificationIds: async () => [],
      requestPermission: async () => ({ authorizationStatus: 1 }),
    },
    PlatformConstants: defineConstants({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    RNAsyncStorage: {
      legacy_multiGet: async (keys) => keys.map((key) => [key, storage.get(key) ?? null]),
      legacy_multiSet: async (entries) =>
        entries.forEach(([key, value]) => storage.set(key, value)),
    },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true, isInternetReachable: true }) },
    RNGetRandomValues: { getRandomBase64: (length) => randomBytes(length).toString('base64') },
    RNKeychainManager: { getGenericPasswordForOptions: async () => token && { password: token } },
    StoreBilling: { listUnfinished: async () => [], onPurchasesChanged: () => ({ remove() {} }) },
  }
}
