import type { TimetableClass } from '@nabda/core/contract/classes'
import { useState } from 'react'
import type { Standing } from '../../components/classes/standing'
import { useAppNavigation, useOpenTab } from '../../global/hooks/useAppNavigation'
import type { Wait } from '../waitlist/SheetJoinWaitlist'

type ClassAction = {
  act: (session: TimetableClass, standing: Standing) => void
  /** For `SheetJoinWaitlist`. */
  joinSheet: { wait: Wait | null; onClose: () => void }
}

/** What a class's main button does, wherever it is shown. */
export function useClassAction(moveBookingId?: string): ClassAction {
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  const [wait, setWait] = useState<Wait | null>(null)

  function act(session: TimetableClass, standing: Standing): void {
    if (standing === 'full') setWait({ class: session, cancelBy: session.cancelBy })
    else if (standing === 'waiting') openTab('Bookings', { list: 'waitlist' })
    else navigation.navigate('BikeMap', { classId: session.id, moveBookingId })
  }

  return { act, joinSheet: { wait, onClose: () => setWait(null) } }
}
