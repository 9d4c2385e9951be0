import { useEffect, useEffectEvent } from 'react'
import { useForeground } from '../../global/hooks/useForeground'
import { useServices } from '../../global/hooks/useServices'
import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { permissionAnswered, permissionRead } from '../../redux/notices/slice'

/** Follows the phone's permission, and asks for it once she first has a ride to be told about. */
export function usePermissionUpkeep(): void {
  const dispatch = useAppDispatch()
  const { localNotices, crashReports } = useServices()
  const { data: lists } = useListBookingsQuery()
  const hasAsked = useAppSelector((state) => state.notices.hasAsked)
  const isTimeToAsk = !hasAsked && Boolean(lists?.upcoming.length || lists?.waitlist.length)

  function check(): void {
    const answer = isTimeToAsk
      ? localNotices.requestPermission().then(permissionAnswered)
      : localNotices.isAllowed().then(permissionRead)
    answer.then(dispatch, (error: unknown) => crashReports.record(error))
  }

  const checkNow = useEffectEvent(check)
  useEffect(() => checkNow(), [isTimeToAsk])
  // The phone's own prompt takes the app out of the foreground, and must not bring on a second one.
  useForeground(() => {
    if (!isTimeToAsk) check()
  })
}

/** A phone prompts only once. After a refusal, only its settings can turn notices on. */
export function useTurnOnNotices(): () => Promise<void> {
  const dispatch = useAppDispatch()
  const { localNotices } = useServices()
  const hasAsked = useAppSelector((state) => state.notices.hasAsked)
  return async () => {
    await (hasAsked ? localNotices.openSettings() : localNotices.requestPermission())
    dispatch(permissionAnswered(await localNotices.isAllowed()))
  }
}
