import {
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser'
import type { Passkeys, WebAuthnJson } from '../../../src/global/services/phone'

async function unlessBackedOut(ceremony: Promise<object>): Promise<WebAuthnJson | null> {
  try {
    return { ...(await ceremony) }
  } catch (error) {
    if (error instanceof Error && error.name === 'NotAllowedError') return null
    throw error
  }
}

export const passkeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: (options: object) =>
    unlessBackedOut(
      startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }),
    ),
  get: (options: object) =>
    unlessBackedOut(
      startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }),
    ),
}
