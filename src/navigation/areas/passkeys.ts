import type { Screens } from '../../global/routes'
import Passkeys from '../../screens/passkeys/Passkeys'

export type PasskeysParams = {
  Passkeys: undefined
}

export const passkeysScreens: Screens<PasskeysParams> = { Passkeys }
