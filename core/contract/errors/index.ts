import { accountErrors } from './account'
import { authErrors } from './auth'
import { bookingErrors } from './bookings'
import { commonErrors } from './common'
import { friendErrors } from './friends'
import { importErrors } from './imports'
import { instructorErrors } from './instructors'
import { passkeyErrors } from './passkeys'
import { reportErrors } from './reports'
import { riderErrors } from './riders'
import { roomErrors } from './rooms'
import { rosterErrors } from './roster'
import { saleErrors } from './sales'
import { scheduleErrors } from './schedule'
import { settingsErrors } from './settings'
import { walletErrors } from './wallet'

/** Every refusal's code, with its HTTP status and English message. */
export const errors = {
  ...commonErrors,
  ...authErrors,
  ...accountErrors,
  ...passkeyErrors,
  ...bookingErrors,
  ...walletErrors,
  ...friendErrors,
  ...scheduleErrors,
  ...roomErrors,
  ...instructorErrors,
  ...rosterErrors,
  ...riderErrors,
  ...saleErrors,
  ...settingsErrors,
  ...reportErrors,
  ...importErrors,
} satisfies Record<string, readonly [status: number, message: string]>

export type ErrorCode = keyof typeof errors

export type ErrorReply = { code: ErrorCode; message: string; field?: string }
