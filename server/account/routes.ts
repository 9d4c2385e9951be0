import type { accountRoutes } from '@nabda/core/contract/account'
import type { Area } from '../area'
import { deleteAccount, readDeletionCost } from './deletion'
import { exportData } from './export'
import { servePages } from './pages/routes'
import { acceptWaiver, listBikeChoices, showProfile, updateProfile } from './profile'
import { showAcceptedWaiver, showCurrentWaiver, showStudioInfo } from './texts'

export const accountArea: Area<typeof accountRoutes> = {
  handlers: {
    readMe: showProfile,
    updateMe: (call, { body }) => updateProfile(call, body),
    listBikeChoices,
    readDeletionCost: (call) => readDeletionCost(call, call.actor.id),
    deleteMe: (call) => deleteAccount(call, call.actor.id),
    exportMyData: exportData,
    readAcceptedWaiver: showAcceptedWaiver,
    readWaiver: showCurrentWaiver,
    acceptWaiver: (call, { body }) => acceptWaiver(call, body.version),
    readStudioInfo: showStudioInfo,
  },
  plugin: servePages,
}
