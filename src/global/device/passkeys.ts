import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey'
import type { Passkeys } from '../services/phone'
import { toWebAuthnJson } from './toWebAuthnJson'

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: (options) => toWebAuthnJson(Passkey.create(options as unknown as PasskeyCreateRequest)),
  get: (options) => toWebAuthnJson(Passkey.get(options as unknown as PasskeyGetRequest)),
}
