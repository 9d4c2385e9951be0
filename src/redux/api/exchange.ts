import { z } from 'zod'
import type { ApiError } from '../../global/apiError'
import type { Api } from '../../global/services'
import type { Write } from './writeKeys'

type Outgoing = Write & { headers: Record<string, string>; wantsFile: boolean; timeoutMs: number }

type Outcome = { data: unknown; error?: undefined } | { error: ApiError }

type Exchange = { outcome: Outcome; clockOffset: number | null }

/** A slower reply, or one that waited while the app slept, says little about the time now. */
const CLOCK_READING_MS = 5000

const refusal = z.looseObject({ code: z.string(), message: z.string() })

function silence(code: 'offline' | 'timeout'): Outcome {
  return { error: { code, status: 0, message: 'The server did not answer' } }
}

async function readRefusal(response: Response): Promise<Outcome> {
  const { status } = response
  const { data: reply } = refusal.safeParse(await response.json().catch(() => null))
  if (reply && reply.code !== 'unavailable') return { error: { ...reply, status } as ApiError }
  // Any other error page is a proxy's or a Wi-Fi network's, so even its 401 signs nobody out.
  if (status === 413) return { error: { code: 'too_large', status, message: 'Too large' } }
  return silence('offline')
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
