import type { Reply } from '@nabda/core/contract'
import type { SignedIn } from '@nabda/core/contract/auth'
import type { Assertion } from '@nabda/core/contract/passkeys'
import { HOUR } from '@nabda/core/rules/time'
import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server'
import { countTry, type RateLimit } from '../auth/rateLimits'
import { signIn } from '../auth/signIn'
import type { PublicCall } from '../context'
import { transact } from '../db/transact'
import { Refusal } from '../refusal'
import { CHALLENGE_LIFETIME, saveChallenge, verifyOnce } from './challenges'
import { relyingParty } from './relyingParty'

const STARTS_PER_NETWORK: RateLimit = { name: 'network-passkeys', times: 600, perMillis: HOUR }

export async function beginPasskeySignIn(call: PublicCall): Promise<Reply<'beginPasskeySignIn'>> {
  await countTry(call, STARTS_PER_NETWORK, call.networkAddress)
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(call.env).expectedRPID,
    timeout: CHALLENGE_LIFETIME,
    userVerification: 'required',
  })
  await saveChallenge(call, options.challenge, null)
  return { options: { ...options } }
}

export async function signInWithPasskey(call: PublicCall, signed: Assertion): Promise<SignedIn> {
  const userId = await transact(call, {}, async (unit) => {
    // Locked, so that two sign-ins at once cannot set its counter back.
    const passkey = await unit.db
      .selectFrom('passkeys')
      .selectAll()
      .where('credentialId', '=', signed.id)
      .forNoKeyUpdate()
      .executeTakeFirst()
    if (!passkey) throw new Refusal('passkey_unknown')
    const { counter, publicKey } = passkey
    const { authenticationInfo } = await verifyOnce(unit, null, (expectedChallenge) =>
      verifyAuthenticationResponse({
        ...relyingParty(call.env),
        expectedChallenge,
        response: { ...signed, rawId: signed.id, type: 'public-key', clientExtensionResults: {} },
        credential: { id: signed.id, publicKey: new Uint8Array(publicKey), counter },
        requireUserVerification: true,
      }),
    )
    await unit.db
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: unit.now })
      .where('id', '=', passkey.id)
      .execute()
    return passkey.userId
  })
  return signIn(call, userId)
}
