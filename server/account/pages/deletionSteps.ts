import { email, oneTimeCode } from '@nabda/core/contract/fields'
import { addMillis, MINUTE } from '@nabda/core/rules/time'
import { jwtVerify, SignJWT } from 'jose'
import { z } from 'zod'
import { redeemCode, sendCode } from '../../auth/codes'
import { keyedHash } from '../../auth/hashes'
import { Refusal } from '../../refusal'
import { deleteAccount, readDeletionCost } from '../deletion'
import { addressPage, codePage, confirmPage, endPage } from './deletionPages'
import type { Page, Visit } from './page'

const PROOF_LIFETIME = 10 * MINUTE

const postedForm = z
  .object({
    email: z.string().default(''),
    code: z.string().optional(),
    proof: z.string().optional(),
    cancel: z.string().optional(),
  })
  .catch({ email: '' })

const toldProblem = z
  .enum(['bad_input', 'wrong_code', 'too_often', 'mail_unavailable', 'signed_out'])
  .catch('signed_out')

function proofKey(visit: Visit): Buffer {
  return keyedHash(visit, 'deletion proof')
}

/** Carries her checked code over to the last step, so that she first sees what she will lose. */
function proofFor(visit: Visit, userId: string): Promise<string> {
  return new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMillis(visit.clock.now(), PROOF_LIFETIME))
    .sign(proofKey(visit))
}

async function confirm(visit: Visit, proof: string): Promise<Page> {
  const options = { algorithms: ['HS256'], currentDate: visit.clock.now() }
  const proved = await jwtVerify(proof, proofKey(visit), options).catch(() => null)
  if (!proved?.payload.sub) throw new Refusal('signed_out')
  await deleteAccount(visit, proved.payload.sub)
  return endPage(visit, 'deleted')
}

/** Only someone who has the code learns whether the address has an account. */
async function checkCode(visit: Visit, address: string, typedCode: string): Promise<Page> {
  const code = oneTimeCode.safeParse(typedCode).data
  if (!code) throw new Refusal('wrong_code')
  await redeemCode(visit, 'deletion', { email: address, code })
  const hers = visit.db.selectFrom('users').select('id').where('email', '=', address)
  const account = await hers.executeTakeFirst()
  if (!account) return endPage(visit, 'noAccount')
  const cost = await readDeletionCost(visit, account.id)
  if (cost.isLastStaff) throw new Refusal('last_staff')
  return confirmPage(visit, cost, await proofFor(visit, account.id))
}

async function takeStep(visit: Visit, form: z.output<typeof postedForm>): Promise<Page> {
  if (form.cancel !== undefined) return endPage(visit, 'cancelled')
  if (form.proof !== undefined) return confirm(visit, form.proof)
  const address = email.safeParse(form.email).data
  if (!address) throw new Refusal('bad_input')
  if (form.code !== undefined) return checkCode(visit, address, form.code)
  await sendCode(visit, 'deletion', { email: address, language: visit.language })
  return codePage(visit, address)
}

/** Address, code, confirmation. A refused step comes back with its reason and what she typed. */
export async function nextDeletionPage(visit: Visit, body: unknown): Promise<Page> {
  const form = postedForm.parse(body)
  try {
    return await takeStep(visit, form)
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    const { code, status } = error
    if (code === 'not_found') return endPage(visit, 'deleted')
    if (code === 'last_staff') return { ...endPage(visit, 'lastStaff'), status }
    const again = code === 'wrong_code' ? codePage : addressPage
    const problem = visit.t(`account.problems.${toldProblem.parse(code)}`)
    return { ...again(visit, form.email), status, problem }
  }
}
