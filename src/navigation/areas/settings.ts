import type { StudioInfo, Waiver } from '@nabda/core/contract/account'
import type { Screens } from '../../global/routes'
import BookingRules from '../../screens/settings/BookingRules'
import StudioDetails from '../../screens/settings/StudioDetails'
import StudioSettings from '../../screens/settings/StudioSettings'
import StudioText from '../../screens/settings/StudioText'
import WaiverEditor from '../../screens/settings/WaiverEditor'

/** Each editor is handed the values that its form starts from. */
export type SettingsParams = {
  StudioSettings: undefined
  BookingRules: { studio: StudioInfo }
  StudioDetails: { studio: StudioInfo }
  StudioText: { studio: StudioInfo; field: 'firstVisitNotes' | 'privacyText' }
  WaiverEditor: { waiver: Waiver }
}

export const settingsScreens: Screens<SettingsParams> = {
  StudioSettings,
  BookingRules,
  StudioDetails,
  StudioText,
  WaiverEditor,
}
