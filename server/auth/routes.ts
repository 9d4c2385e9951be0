import type { authRoutes } from '@nabda/core/contract/auth'
import { type Area, HOURLY } from '../area'
import { sendCode } from './codes'
import { forgetExpired } from './forgetExpired'
import { signOut } from './sessions'
import { signInWithCode } from './signIn'

export const authArea: Area<typeof authRoutes> = {
  handlers: {
    requestCode: (call, { body }) => sendCode(call, 'sign_in', body),
    verifyCode: signInWithCode,
    signOut: (call, { body }) => signOut(call, body.everywhere),
  },
  jobs: { forgetExpired: { schedule: HOURLY, run: forgetExpired } },
}
