import type { Screens } from '../../global/routes'
import StudioSettings from '../../screens/settings/StudioSettings'

export type SettingsParams = {
  StudioSettings: undefined
}

export const settingsScreens: Screens<SettingsParams> = { StudioSettings }
