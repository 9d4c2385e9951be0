import type { passkeyRoutes } from '@nabda/core/contract/passkeys'
import { type Area, HOURLY } from '../area'
import { forgetChallenges } from './challenges'
import { addPasskey, beginPasskey, listPasskeys, removePasskey } from './ownPasskeys'
import { serveAppLinks } from './relyingParty'
import { beginPasskeySignIn, signInWithPasskey } from './signIn'

export const passkeyArea: Area<typeof passkeyRoutes> = {
  handlers: {
    listPasskeys: async (call) => ({ passkeys: await listPasskeys(call) }),
    beginPasskey,
    addPasskey: (call, { body }) => addPasskey(call, body),
    removePasskey: (call, { params }) => removePasskey(call, params.id),
    beginPasskeySignIn,
    verifyPasskey: (call, { body }) => signInWithPasskey(call, body),
  },
  jobs: { forgetChallenges: { schedule: HOURLY, run: forgetChallenges } },
  constraints: { passkeys_one_per_credential: 'passkey_exists' },
  plugin: serveAppLinks,
}
