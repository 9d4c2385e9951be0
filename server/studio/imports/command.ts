import type { AdminCommand } from '../../area'

export const importCommand: AdminCommand = { usage: '<file.csv>', run: async () => false }
