import type { BikeMap } from '@nabda/core/contract/classes'
import type { BikeObstacle } from '@nabda/core/rules/booking'
import { useEffect, useEffectEvent, useState } from 'react'
import { errorCode, isUnanswered } from '../../../global/apiError'
import { useAppNavigation } from '../../../global/hooks/useAppNavigation'
import { useToast } from '../../../global/hooks/useToast'
import { bookingInterrupted } from '../../../redux/classes/slice'
import { useAppDispatch } from '../../../redux/hooks'
import { type Attempt, useSendAttempt } from './useSendAttempt'

export type Confirming = {
  /** From her tap until the map has closed, or the attempt has failed. */
  sending: boolean
  /** An attempt with no answer. Repeated as it was, it gets the first answer if there was one. */
  unanswered: Attempt | null
  confirm: (attempt: Attempt) => Promise<void>
}

/** Confirm, and the way on from each refusal. */
export function useConfirm(map: BikeMap, onLost: (why: BikeObstacle) => void): Confirming {
  const navigation = useAppNavigation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const send = useSendAttempt()
  const [sending, setSending] = useState(false)
  const [unanswered, setUnanswered] = useState<Attempt | null>(null)

  function recover(error: unknown, attempt: Attempt): void {
    const { purpose, seat } = attempt
    const code = errorCode(error)
    if (isUnanswered(error)) return setUnanswered(attempt)
    if (!navigation.isFocused()) throw error
    if (code === 'bike_taken' || code === 'bike_out_of_service') return onLost(code)
    if (code === 'no_credit') return navigation.navigate('Shop', { closesAfterPurchase: true })
    if (code === 'waiver_required') return navigation.navigate('Waiver')
    if (code === 'profile_incomplete') {
      dispatch(
        bookingInterrupted({
          ...seat,
          moveBookingId: purpose.kind === 'move' ? purpose.bookingId : undefined,
        }),
      )
    }
    throw error
  }

  async function confirm(attempt: Attempt): Promise<void> {
    if (
      attempt.purpose.kind === 'book' &&
      !attempt.useTrial &&
      !map.payment &&
      attempt !== unanswered
    ) {
      return navigation.navigate('Shop', { closesAfterPurchase: true })
    }
    setSending(true)
    try {
      const { didCloseMap } = await send(attempt)
      if (!didCloseMap) setSending(false)
    } catch (error) {
      setSending(false)
      setUnanswered(null)
      recover(error, attempt)
    }
  }

  // Once the map shows that the lost attempt did get through, she need not ask again.
  const gotThrough = map.bikes.some(
    ({ id, state }) => id === unanswered?.seat.bikeId && state === 'yours',
  )
  const finish = useEffectEvent(() => {
    if (unanswered && !sending) confirm(unanswered).catch(toast.error)
  })
  useEffect(() => {
    if (gotThrough) finish()
  }, [gotThrough])

  return { sending, unanswered, confirm }
}
