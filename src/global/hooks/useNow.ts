import { createContext, useContext, useEffect, useState } from 'react'
import { useForeground } from './useForeground'

/** The server's clock minus the phone's, in milliseconds. */
export const ClockOffsetContext = createContext(0)

/** The time by the server's clock, in milliseconds, renewed every `everyMs`. */
export function useNow(everyMs = 15_000): number {
  const offset = useContext(ClockOffsetContext)
  const [phoneNow, setPhoneNow] = useState(Date.now)
  useForeground(() => setPhoneNow(Date.now()))
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), everyMs)
    return () => clearInterval(timer)
  }, [everyMs])
  return phoneNow + offset
}
