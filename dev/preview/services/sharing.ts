import type { Sharing } from '../../../src/global/services/phone'
import { createSetting } from '../setting'

export const sharedText = createSetting<string | null>('sharedText', null)

export const sharing: Sharing = { shareText: (text) => Promise.resolve(sharedText.set(text)) }
