import type { ReactElement, ReactNode } from 'react'
import { ClockOffsetContext } from '../global/hooks/useNow'
import { OnlineContext } from '../global/hooks/useOnline'
import { selectClockOffset, selectOnline } from '../redux/connection/slice'
import { useAppSelector } from '../redux/hooks'

type Props = { children: ReactNode }

/** Lets components know the connection and the server's time without knowing the store. */
export default function ProviderConnection({ children }: Props): ReactElement {
  const online = useAppSelector(selectOnline)
  const clockOffset = useAppSelector(selectClockOffset)
  return (
    <OnlineContext value={online}>
      <ClockOffsetContext value={clockOffset}>{children}</ClockOffsetContext>
    </OnlineContext>
  )
}
