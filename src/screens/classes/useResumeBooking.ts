import { useEffect, useEffectEvent } from 'react'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { bookingResumed, selectInterrupted } from '../../redux/classes/slice'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'

/** The tabs mount afresh after Profile Setup. If she was booking, this takes her back to her bike. */
export function useResumeBooking(): void {
  const navigation = useAppNavigation()
  const dispatch = useAppDispatch()
  const interrupted = useAppSelector(selectInterrupted)
  const resume = useEffectEvent(() => {
    if (!interrupted) return
    dispatch(bookingResumed())
    navigation.navigate('BikeMap', interrupted)
  })
  useEffect(() => resume(), [])
}
