import { createPrivateKey, type KeyObject } from 'node:crypto'
import { email } from '@nabda/core/contract/fields'
import { z } from 'zod'

export type ServiceAccount = { email: string; key: KeyObject }

const keyFile = z.object({ client_email: z.string(), private_key: z.string() })

const serviceAccount = z.string().transform((json, context): ServiceAccount => {
  try {
    const file = keyFile.parse(JSON.parse(json))
    return { email: file.client_email, key: createPrivateKey(file.private_key) }
  } catch {
    context.addIssue("must be the JSON of a service account's key file")
    return z.NEVER
  }
})

const addresses = z
  .string()
  .transform((list) => list.toLowerCase().match(/[^\s,;]+/g) ?? ([] as string[]))
  .refine(
    (list) => list.every((address) => email.safeParse(address).success),
    'must be e-mail addresses with commas between them',
  )

export const storeEnvironment = {
  APP_STORE_BUNDLE_ID: z.string().trim().optional(),
  GOOGLE_PLAY_PACKAGE: z.string().trim().default('qa.nabda.app'),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccount.optional(),
  STORE_SANDBOX_ACCOUNTS: addresses.default([]),
}
