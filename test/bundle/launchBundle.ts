import { expect, onTestFinished, vi } from 'vitest'
import { createDeviceModules } from './deviceModules'
import { createFabric, flattenViews, type NativeView } from './fabric'
import { createNetworkModules } from './networkModules'
import { startRuntime } from './runtime'

type Options = {
  platform: 'android' | 'ios'
  serverUrl: string
  language?: 'en' | 'ar'
  token?: string
  nativeModules?: Record<string, object>
}

const FIND_TIMEOUT_MS = 15_000

function isHidden({ props }: NativeView) {
  return (
    props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants'
  )
}

function listAccessibleViews(views: NativeView[]): NativeView[] {
  return views
    .filter((view) => !isHidden(view))
    .flatMap((view) => {
      const isFocusable = view.props.accessible || /Text|Switch/.test(view.type)
      return isFocusable ? [view] : listAccessibleViews(view.children)
    })
}

function getAccessibleName(view: NativeView): string {
  const ownName = view.props.accessibilityLabel ?? view.props.text
  if (ownName) return [ownName, view.props.accessibilityValue?.text].filter(Boolean).join(': ')
  const childNames = view.children.filter((child) => !isHidden(child)).map(getAccessibleName)
  return childNames.filter(Boolean).join(view.type === 'RCTText' ? '' : ', ')
}

/** Runs a release bundle and operates it as a screen reader does. Any logged warning fails the test. */
export function launchBundle({
  platform,
  serverUrl,
  language = 'en',
  token,
  nativeModules,
}: Options) {
  const announcements: string[] = []
  const errors: string[] = []
  const fabric = createFabric()
  const runtime = startRuntime({
    bundlePath: `build/bundle/${platform}.js`,
    nativeModules: {
      ...createDeviceModules({ language, token, announcements, errors }),
      ...createNetworkModules({ platform, serverUrl, emitEvent }),
      ...nativeModules,
    },
    uiManager: fabric.uiManager,
    errors,
  })
  onTestFinished(() => {
    runtime.stop()
    expect(errors, 'logged errors and warnings').toEqual([])
  })
  runtime.callModule('AppRegistry', 'runApplication', 'Nabda', { rootTag: 1, fabric: true })

  function emitEvent(name: string, payload?: unknown) {
    runtime.callModule('RCTDeviceEventEmitter', 'emit', name, payload)
  }

  const listViews = () => listAccessibleViews(fabric.getRootViews())

  function listNames(role?: string) {
    return listViews()
      .filter(({ props }) => !role || (props.role ?? props.accessibilityRole) === role)
      .map(getAccessibleName)
  }

  function findEnabledView(name: RegExp) {
    return vi.waitFor(() => {
      const view = listViews().findLast(
        (view) => name.test(getAccessibleName(view)) && !view.props.accessibilityState?.disabled,
      )
      if (!view) throw new Error(`No enabled view matches ${name} in: ${listNames().join(' | ')}`)
      return view
    }, FIND_TIMEOUT_MS)
  }

  return {
    announcements,
    emitEvent,
    listNames,
    async pressView(name: RegExp) {
      fabric.dispatchEvent(await findEnabledView(name), 'topClick')
    },
    async turnDateWheels(date: Date) {
      const picker = await vi.waitUntil(
        () => flattenViews(fabric.getRootViews()).find(({ type }) => type === 'RNDateTimePicker'),
        FIND_TIMEOUT_MS,
      )
      fabric.dispatchEvent(picker, 'topChange', { timestamp: date.getTime() })
    },
    async enterText(name: RegExp, text: string) {
      fabric.dispatchEvent(await findEnabledView(name), 'topChange', { text, eventCount: 1 })
    },
  }
}
