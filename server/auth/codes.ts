import { randomInt } from 'node:crypto'
import type { Language } from '@nabda/core/contract/account'
import { addMillis, DAY, HOUR, MINUTE } from '@nabda/core/rules/time'
import type { PublicCall } from '../context'
import type { CodePurpose } from '../db/tables/accounts'
import { codeMail } from '../mail/codeMail'
import { Refusal } from '../refusal'
import { deleteCode, saveCode, takeCodeTry } from './codeQueries'
import { keyedHash } from './hashes'
import { countTry, type RateLimit } from './rateLimits'

const CODE_LIFETIME = 10 * MINUTE
const TRIES_PER_CODE = 5

const SENDS_PER_ADDRESS: RateLimit = { name: 'code-sends', times: 5, perMillis: 15 * MINUTE }
const FAILURES_PER_ADDRESS: RateLimit = { name: 'code-failures', times: 20, perMillis: DAY }
// A whole studio shares one Wi-Fi address on opening day.
const SENDS_PER_NETWORK: RateLimit = { name: 'network-sends', times: 600, perMillis: HOUR }
const FAILURES_PER_NETWORK: RateLimit = { name: 'network-failures', times: 1200, perMillis: HOUR }

/** Sent at once rather than queued, so that the code itself is never stored. */
export async function sendCode(
  call: PublicCall,
  purpose: CodePurpose,
  { email, language }: { email: string; language: Language },
): Promise<void> {
  await countTry(call, SENDS_PER_NETWORK, call.networkAddress)
  const takeBack = await countTry(call, SENDS_PER_ADDRESS, email)
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  await saveCode(
    call.db,
    { emailHash: keyedHash(call, email), purpose },
    keyedHash(call, `${email} ${code}`),
    addMillis(call.clock.now(), CODE_LIFETIME),
  )
  try {
    await call.mailer.send({ to: email, ...codeMail(code, purpose, language) })
  } catch (error) {
    call.log.error({ err: error }, 'a code could not be sent')
    await takeBack()
    throw new Refusal('mail_unavailable')
  }
}

/** Uses the code up, or refuses. Tries are counted first, so guessing in parallel gains nothing. */
export async function redeemCode(
  call: PublicCall,
  purpose: CodePurpose,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const failures = [
    await countTry(call, FAILURES_PER_NETWORK, call.networkAddress),
    await countTry(call, FAILURES_PER_ADDRESS, email),
  ]
  const key = { emailHash: keyedHash(call, email), purpose }
  const isRight =
    (await takeCodeTry(call.db, key, TRIES_PER_CODE, call.clock.now())) &&
    (await deleteCode(call.db, key, keyedHash(call, `${email} ${code}`)))
  if (!isRight) throw new Refusal('wrong_code', undefined, 'code')
  await Promise.all(failures.map((takeBack) => takeBack()))
}
