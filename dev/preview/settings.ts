import { createSetting } from './setting'

export const offline = createSetting('offline', false)
export const deviceLanguage = createSetting('deviceLanguage', navigator.language.slice(0, 2))
export const direction = createSetting<'ltr' | 'rtl'>('direction', 'ltr')
export const deviceSize = createSetting<'small' | 'phone' | 'tablet'>('deviceSize', 'phone')
export const largeText = createSetting('largeText', false)
/** Draws the status bar and home bar also where there is no frame. */
export const systemBars = createSetting('systemBars', false)
/** While it is `unasked`, she says yes when the app asks. */
export const noticePermission = createSetting<'unasked' | 'allowed' | 'denied'>(
  'noticePermission',
  'unasked',
)
export const calendarAllowed = createSetting('calendarAllowed', true)
