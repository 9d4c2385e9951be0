import type { Screens } from '../../global/routes'
import Privacy from '../../screens/account/Privacy'

export type AccountParams = {
  Privacy: undefined
}

export const accountScreens: Screens<AccountParams> = { Privacy }
