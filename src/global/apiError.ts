import type { ErrorCode, ErrorReply } from '@nabda/core/contract/errors'

/** The server's refusal, or the lack of an answer. */
export type ApiError = Omit<ErrorReply, 'code'> & {
  code: ErrorCode | 'offline' | 'timeout'
  /** 0 when nothing came back. */
  status: number
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error
}

export function errorCode(error: unknown): ApiError['code'] | null {
  return isApiError(error) ? error.code : null
}

export function isUnanswered(error: unknown): boolean {
  const code = errorCode(error)
  return code === 'offline' || code === 'timeout'
}

/** Signing out drops whatever was under way, which is no failure to tell her about. */
export function isDropped(error: unknown): boolean {
  if (isApiError(error)) return error.code === 'signed_out'
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError'
  )
}
