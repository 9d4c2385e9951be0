import { email } from '@nabda/core/contract/fields'
import type { AdminCommand } from '../area'
import { transact } from '../db/transact'
import { SetupError } from '../environment'
import { logStaffAction } from '../studio/staffLog'
import { ensureAccount } from './accounts'

export const grantStaffCommand: AdminCommand = {
  usage: '<email>',
  run: async (ctx, [typed], print) => {
    const address = email.safeParse(typed).data
    if (!address) throw new SetupError('grant-staff needs an e-mail address.')
    await transact(ctx, {}, async (unit) => {
      const riderId = await ensureAccount(ctx, unit, address)
      await unit.db
        .updateTable('users')
        .set({ role: 'staff', deactivatedAt: null, deactivationReason: null })
        .where('id', '=', riderId)
        .execute()
      await logStaffAction(unit, null, 'role_set', { riderId, subject: 'staff' })
    })
    print(`${address} is staff, and can sign in with an e-mailed code.`)
    return true
  },
}
