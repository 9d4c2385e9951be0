import { useEffect, useState } from 'react'

const POLL_MS = 1500

/** A list from the dev server, kept fresh. */
export function useDevList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([])
  useEffect(() => {
    async function load(): Promise<void> {
      const response = await fetch(path).catch(() => null)
      if (response?.ok) setItems((await response.json()) as Item[])
    }
    void load()
    const timer = setInterval(() => void load(), POLL_MS)
    return () => clearInterval(timer)
  }, [path])
  return items
}
