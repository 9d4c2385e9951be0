import { z } from 'zod'
import { signedIn } from './auth'
import { id, timestamp } from './fields'
import { route } from './route'

const passkey = z
  .object({
    id,
    provider: z.string().nullable().describe('The password manager that keeps it, if known'),
    createdAt: timestamp,
    lastUsedAt: timestamp.nullable(),
  })
  .meta({ id: 'Passkey' })
export type Passkey = z.infer<typeof passkey>

const ceremonyOptions = z.object({
  options: z.record(z.string(), z.unknown()).describe("WebAuthn's options, as JSON"),
})

const encoded = z
  .string()
  .max(20_000)
  .regex(/^[\w-]+={0,2}$/, 'must be base64url')

const attestation = z.object({
  id: encoded.max(1400),
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded }),
})
export type Attestation = z.infer<typeof attestation>

const assertion = attestation.extend({
  response: z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded }),
})
export type Assertion = z.infer<typeof assertion>

export const passkeyRoutes = {
  listPasskeys: route({
    method: 'GET',
    path: '/me/passkeys',
    access: 'rider',
    summary: 'Her passkeys',
    reply: z.object({ passkeys: z.array(passkey) }),
  }),
  beginPasskey: route({
    method: 'POST',
    path: '/me/passkeys/options',
    access: 'rider',
    summary: 'Start adding a passkey',
    reply: ceremonyOptions,
    errors: ['passkey_limit'],
  }),
  addPasskey: route({
    method: 'POST',
    path: '/me/passkeys',
    access: 'rider',
    summary: 'Add the passkey that her phone made',
    body: attestation,
    reply: passkey,
    creates: true,
    errors: ['passkey_rejected', 'passkey_exists', 'passkey_limit'],
  }),
  removePasskey: route({
    method: 'DELETE',
    path: '/me/passkeys/:id',
    access: 'rider',
    summary: 'Remove a passkey',
  }),
  beginPasskeySignIn: route({
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'public',
    summary: 'Start signing in with a passkey. It takes no address',
    reply: ceremonyOptions,
    errors: ['too_often'],
  }),
  verifyPasskey: route({
    method: 'POST',
    path: '/auth/passkey',
    access: 'public',
    summary: 'Trade a signed challenge for a session',
    body: assertion,
    reply: signedIn,
    errors: ['passkey_rejected', 'passkey_unknown', 'account_deactivated'],
  }),
}
