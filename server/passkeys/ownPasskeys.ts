import type { Reply } from '@nabda/core/contract'
import type { Attestation, Passkey } from '@nabda/core/contract/passkeys'
import { toIso } from '@nabda/core/rules/time'
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server'
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers'
import type { Selectable } from 'kysely'
import { readUser } from '../account/queries'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Db, Tables } from '../db/tables'
import { found, Refusal } from '../refusal'
import { queuePasskeyAddedMail } from './addedMail'
import { CHALLENGE_LIFETIME, saveChallenge, verifyOnce } from './challenges'
import { relyingParty } from './relyingParty'

type Row = Selectable<Tables['passkeys']>

const MOST_PASSKEYS = 10
const ES256_AND_RS256 = [-7, -257]

/** By AAGUID. It is the authenticator's own claim, and serves only as a label. */
const PROVIDERS: Record<string, string> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'Apple Passwords',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google Password Manager',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
}

function toPasskey({ id, aaguid, createdAt, lastUsedAt }: Row): Passkey {
  return {
    id,
    provider: PROVIDERS[aaguid] ?? null,
    createdAt: toIso(createdAt),
    lastUsedAt: lastUsedAt && toIso(lastUsedAt),
  }
}

function readHers(db: Db, userId: string): Promise<Row[]> {
  const hers = db.selectFrom('passkeys').selectAll().where('userId', '=', userId)
  return hers.orderBy('createdAt').orderBy('id').execute()
}

async function readIfRoomForMore(db: Db, userId: string): Promise<Row[]> {
  const hers = await readHers(db, userId)
  if (hers.length >= MOST_PASSKEYS) throw new Refusal('passkey_limit')
  return hers
}

export async function listPasskeys({ db, actor }: Call): Promise<Passkey[]> {
  return (await readHers(db, actor.id)).map(toPasskey)
}

export async function beginPasskey(call: Call): Promise<Reply<'beginPasskey'>> {
  const { db, actor } = call
  const hers = await readIfRoomForMore(db, actor.id)
  const { authId, email, firstName } = await db
    .selectFrom('users')
    .select(['authId', 'email', 'firstName'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow()
  const options = await generateRegistrationOptions({
    rpName: 'Nabda',
    rpID: relyingParty(call.env).expectedRPID,
    userID: Buffer.from(authId),
    userName: found(email),
    userDisplayName: firstName ?? found(email),
    timeout: CHALLENGE_LIFETIME,
    excludeCredentials: hers.map((passkey) => ({ id: passkey.credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ES256_AND_RS256,
  })
  await saveChallenge(call, options.challenge, actor.id)
  return { options: { ...options } }
}

/** None is asked for, and checking one would fetch the revocation lists that it names. */
function refuseCertificates({ response }: Attestation): void {
  const decoded = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject))
  const isSelfSigned = decoded.get('fmt') === 'packed' && !decoded.get('attStmt').get('x5c')
  if (decoded.get('fmt') !== 'none' && !isSelfSigned) throw new Refusal('passkey_rejected')
}

export function addPasskey(call: Call, made: Attestation): Promise<Passkey> {
  return answerOnce(call, { riderIds: [call.actor.id] }, async (unit) => {
    const { id: userId } = await readUser(unit.db, call.actor.id)
    await readIfRoomForMore(unit.db, userId)
    const { registrationInfo } = await verifyOnce(unit, userId, async (expectedChallenge) => {
      refuseCertificates(made)
      return verifyRegistrationResponse({
        ...relyingParty(call.env),
        expectedChallenge,
        response: { ...made, rawId: made.id, type: 'public-key', clientExtensionResults: {} },
        requireUserVerification: true,
        supportedAlgorithmIDs: ES256_AND_RS256,
      })
    })
    const { aaguid, credential } = found(registrationInfo)
    const row = await unit.db
      .insertInto('passkeys')
      .values({
        userId,
        aaguid,
        credentialId: made.id,
        publicKey: Buffer.from(credential.publicKey),
        counter: credential.counter,
        createdAt: unit.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow()
    await queuePasskeyAddedMail(unit, userId)
    return toPasskey(row)
  })
}

export function removePasskey(call: Call, id: string): Promise<void> {
  const userId = call.actor.id
  return answerOnce(call, { riderIds: [userId] }, async ({ db }) => {
    const hers = db.deleteFrom('passkeys').where('id', '=', id).where('userId', '=', userId)
    found(await hers.returning('id').executeTakeFirst())
  })
}
