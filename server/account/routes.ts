import type { accountRoutes } from '@nabda/core/contract/account'
import type { Area } from '../area'
import { acceptWaiver, updateProfile } from './profile'
import { readCurrentWaiver, readStudioInfo, readUser } from './queries'

export const accountArea: Area<typeof accountRoutes> = {
  handlers: {
    readMe: ({ db, actor }) => readUser(db, actor.id),
    updateMe: (call, { body }) => updateProfile(call, body),
    readWaiver: ({ db }) => readCurrentWaiver(db),
    acceptWaiver: (call, { body }) => acceptWaiver(call, body.version),
    readStudioInfo: ({ db }) => readStudioInfo(db),
  },
}
