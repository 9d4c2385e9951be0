import { createContext, useContext } from 'react'

export const OnlineContext = createContext(true)

/** False while the network is down or the server does not answer. */
export function useOnline(): boolean {
  return useContext(OnlineContext)
}
