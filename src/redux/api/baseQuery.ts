import { type RouteName, contract } from '@nabda/core/contract'
import { type Route, urlOf } from '@nabda/core/contract/route'
import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query'
import { type ApiError, isUnanswered } from '../../global/apiError'
import type { Services } from '../../global/services'
import type { PhoneFile } from '../../global/services/phone'
import { serverAnswered, serverWentSilent } from '../connection/slice'
import { selectToken, sessionExpired, signedOut } from '../session/slice'
import { exchange } from './exchange'
import type { WriteKeys } from './writeKeys'

export type Extra = { services: Services; writeKeys: WriteKeys }

export type CallInput = { params?: object; query?: object; body?: unknown; file?: PhoneFile }

type Call = { name: RouteName; input?: CallInput }

const TIMEOUT_MS = 12_000
const FILE_TIMEOUT_MS = 180_000

const notSignedIn: ApiError = { code: 'signed_out', status: 401, message: 'Sign in to continue' }

/** Calls a route of the contract as the signed-in rider. */
export async function baseQuery(
  { name, input = {} }: Call,
  { dispatch, getState, extra, type }: BaseQueryApi,
): Promise<QueryReturnValue<unknown, ApiError, undefined>> {
  const { services, writeKeys } = extra as Extra
  const currentToken = (): string | null =>
    selectToken(getState() as Parameters<typeof selectToken>[0])
  const route: Route = contract[name]
  const needsSession = route.access !== 'public'
  const token = currentToken()
  if (needsSession && !token) return { error: notSignedIn }

  const body = input.file?.bytes ?? (route.body && JSON.stringify(input.body ?? {}))
  const request = { method: route.method, url: urlOf(route, input), body }
  const { outcome, clockOffset } = await exchange(services.api, {
    ...request,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': input.file?.mediaType ?? 'application/json' }),
      // A POST query gets no key, because its success would discard an unanswered write's key.
      ...(type === 'mutation' &&
        route.method !== 'GET' && { 'Idempotency-Key': writeKeys.keyFor(request) }),
    },
    wantsFile: Boolean(route.download),
    timeoutMs: route.upload || route.download ? FILE_TIMEOUT_MS : TIMEOUT_MS,
  })

  // She left while this was under way. Neither its data nor its 401 is the next rider's.
  if (needsSession && currentToken() !== token) return { error: notSignedIn }

  const { error } = outcome
  if (isUnanswered(error)) {
    dispatch(serverWentSilent())
    return outcome
  }
  dispatch(serverAnswered(clockOffset))
  if (error?.code === 'server_error') {
    services.crashReports.record(new Error(`${name} answered ${error.status}`))
  } else {
    writeKeys.answered(request, !error)
  }
  if (needsSession && error?.status === 401) {
    dispatch(signedOut())
    dispatch(sessionExpired())
  }
  return outcome
}
