import { z } from 'zod'
import { language, user } from './account'
import { email, oneTimeCode } from './fields'
import { route } from './route'

export const signedIn = z.object({ token: z.string(), user })
export type SignedIn = z.infer<typeof signedIn>

export const authRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'E-mail a sign-in code. Known and unknown addresses get the same answer',
    body: z.object({ email, language: language.default('en') }),
    errors: ['too_often', 'mail_unavailable'],
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Trade a code for a session. A new address gets an account',
    body: z.object({ email, code: oneTimeCode, language: language.default('en') }),
    reply: signedIn,
    errors: ['wrong_code', 'too_often', 'account_deactivated'],
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'rider',
    summary: 'End this session, or all of hers',
    body: z.object({ everywhere: z.boolean().default(false) }),
  }),
}
