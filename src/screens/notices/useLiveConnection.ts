import { useEffect } from 'react'
import { selectOnline } from '../../redux/connection/slice'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { connectLive } from '../../redux/live/connect'
import { selectToken } from '../../redux/session/slice'

export function useLiveConnection(): void {
  const dispatch = useAppDispatch()
  const token = useAppSelector(selectToken)
  const online = useAppSelector(selectOnline)
  useEffect(
    () => (token && online ? dispatch(connectLive(token)) : undefined),
    [dispatch, online, token],
  )
}
