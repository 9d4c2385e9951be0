import { useEffect, useState } from 'react'
import type { Services } from '../global/services'
import { type OpenStore, openStore } from './store'

/** Null until the saved state has been read. */
export function useOpenStore(services: Services): OpenStore | null {
  const [opened, setOpened] = useState<OpenStore | null>(null)
  useEffect(() => {
    const opening = openStore(services)
    void opening.then(setOpened)
    return () => void opening.then(({ close }) => close())
  }, [services])
  return opened
}
