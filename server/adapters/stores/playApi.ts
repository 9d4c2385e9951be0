import { MINUTE } from '@nabda/core/rules/time'
import { SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'
import type { ServiceAccount } from '../../wallet/environment'

export type PlaySettings = {
  packageName: string
  account: ServiceAccount
  apiUrl: string
  tokenUrl: string
}

/** Calls a path under the app's `purchases/`. */
type PlayApi = (method: 'GET' | 'POST', path: string) => Promise<Response>

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const TIMEOUT_MS = 5000
// Google's access tokens last an hour.
const TOKEN_LIFE_MS = 50 * MINUTE

const grant = z.object({ access_token: z.string() })

/** Logs keep an error's class and `code`, and drop its message. */
class GoogleError extends Error {
  constructor(readonly code: number) {
    super(`Google answered ${code}`)
  }
}
class GoogleSignInError extends GoogleError {}
export class PlayError extends GoogleError {}

async function signIn({ account, tokenUrl }: PlaySettings): Promise<string> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.key)
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
  if (!response.ok) throw new GoogleSignInError(response.status)
  return grant.parse(await response.json()).access_token
}

export function createPlayApi(settings: PlaySettings): PlayApi {
  const base = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}`
  const tokens = new LRUCache<string, string>({
    max: 1,
    ttl: TOKEN_LIFE_MS,
    fetchMethod: () => signIn(settings),
  })

  return async (method, path) => {
    const response = await fetch(`${base}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${await tokens.forceFetch(SCOPE)}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
    if (response.status === 401) tokens.clear()
    if (!response.ok) throw new PlayError(response.status)
    return response
  }
}
