import { z } from 'zod'
import type { ApiError } from '../../global/apiError'
import type { Api } from '../../global/services'
import type { Write } from './writeKeys'

type Outgoing = Write & { headers: Record<string, string>; wantsFile: boolean; timeoutMs: number }

type Outcome = { data: unknown; error?: undefined } | { error: ApiError }

type Exchange = { outcome: Outcome; clockOffset: number | null }

const GATEWAY_STATUSES = [502, 503, 504]

/** A slower reply, or one that waited while the app slept, says little about the time now. */
const CLOCK_READING_MS = 5000

const refusal = z.looseObject({ code: z.string(), message: z.string() })

function silence(code: 'offline' | 'timeout', status = 0): Outcome {
  return { error: { code, status, message: 'The server did not answer' } }
}

async function readRefusal(response: Response): Promise<Outcome> {
  const { status } = response
  const { data: reply } = refusal.safeParse(await response.json().catch(() => null))
  if (GATEWAY_STATUSES.includes(status) && (!reply || reply.code === 'unavailable')) {
    return silence('offline', status)
  }
  if (reply) return { error: { ...reply, status } as ApiError }
  // A proxy in front of the server has its own error pages.
  return { error: { code: status === 413 ? 'too_large' : 'server_error', status, message: '' } }
}

async function readOutcome(response: Response, wantsFile: boolean): Promise<Outcome> {
  if (!response.ok) return readRefusal(response)
  if (wantsFile) return { data: new Uint8Array(await response.arrayBuffer()) }
  const data: unknown = response.status === 204 ? null : await response.json()
  return { data }
}

/** One request and its reply. It never throws. */
export async function exchange(api: Api, outgoing: Outgoing): Promise<Exchange> {
  const { url, wantsFile, timeoutMs, ...init } = outgoing
  const abort = new AbortController()
  const timer = setTimeout(() => abort.abort(), timeoutMs)
  const sentAt = Date.now()
  try {
    const response = await api.fetch(api.baseUrl + url, {
      ...init,
      signal: abort.signal,
    } as RequestInit)
    const serverTime = response.headers.get('x-server-time')
    const prompt = Date.now() - sentAt < CLOCK_READING_MS
    const clockOffset = serverTime && prompt ? Date.parse(serverTime) - Date.now() : null
    return { outcome: await readOutcome(response, wantsFile), clockOffset }
  } catch {
    // A Wi-Fi sign-in page in place of JSON ends up here too.
    return { outcome: silence(abort.signal.aborted ? 'timeout' : 'offline'), clockOffset: null }
  } finally {
    clearTimeout(timer)
  }
}
