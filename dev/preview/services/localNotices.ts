import type { LocalNotice, LocalNotices } from '../../../src/global/services/phone'
import { createSetting } from '../setting'
import { noticePermission } from '../settings'

type TapListener = (data: LocalNotice['data']) => void

export const noticeOnScreen = createSetting<LocalNotice | null>('noticeOnScreen', null)
const shown = createSetting<LocalNotice[]>('shownNotices', [])
const scheduled = createSetting<(LocalNotice & { at: number })[]>('scheduledNotices', [])
const tapListeners = new Set<TapListener>()

function isAllowed(): boolean {
  return noticePermission.get() === 'allowed'
}

function keepOnly(keep: (notice: LocalNotice) => boolean): void {
  const onScreen = noticeOnScreen.get()
  if (onScreen && !keep(onScreen)) noticeOnScreen.set(null)
  shown.set(shown.get().filter(keep))
  scheduled.set(scheduled.get().filter(keep))
}

function cancel(id: string): void {
  keepOnly((notice) => notice.id !== id)
}

function show(notice: LocalNotice): void {
  cancel(notice.id)
  if (!isAllowed()) return
  shown.set([...shown.get(), notice])
  noticeOnScreen.set(notice)
}

export function showDueNotices(): void {
  scheduled
    .get()
    .filter(({ at }) => at <= Date.now())
    .forEach(show)
}

export function tapNotice({ id, data }: LocalNotice): void {
  cancel(id)
  tapListeners.forEach((listener) => listener(data))
}

export const localNotices: LocalNotices = {
  isAllowed: () => Promise.resolve(isAllowed()),
  requestPermission() {
    if (noticePermission.get() === 'unasked') noticePermission.set('allowed')
    return Promise.resolve(isAllowed())
  },
  openSettings: () => Promise.resolve(noticePermission.set('allowed')),
  show: (notice) => Promise.resolve(show(notice)),
  schedule(notice, at) {
    if (at.getTime() <= Date.now())
      return Promise.reject(new Error('The time must be in the future'))
    cancel(notice.id)
    return Promise.resolve(scheduled.set([...scheduled.get(), { ...notice, at: at.getTime() }]))
  },
  scheduledIds: () => Promise.resolve(scheduled.get().map(({ id }) => id)),
  cancel: (id) => Promise.resolve(cancel(id)),
  cancelAll: () => Promise.resolve(keepOnly(() => false)),
  onTap(listener) {
    tapListeners.add(listener)
    return () => tapListeners.delete(listener)
  },
}
