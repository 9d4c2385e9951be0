import type { WebAuthnJson } from '../services/phone'

type Credential = { id: string; rawId?: string; clientExtensionResults?: object }

/** react-native-passkey may leave out fields that WebAuthn requires, and rejects with no Error. */
export function toWebAuthnJson(ceremony: Promise<Credential>): Promise<WebAuthnJson | null> {
  return ceremony.then(
    (credential) => ({
      ...credential,
      type: 'public-key',
      rawId: credential.rawId ?? credential.id,
      clientExtensionResults: credential.clientExtensionResults ?? {},
    }),
    (failure: { error: string; message: string }) => {
      if (failure.error === 'UserCancelled') return null
      throw new Error(`${failure.error}: ${failure.message}`)
    },
  )
}
