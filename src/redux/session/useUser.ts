import type { User } from '@nabda/core/contract/account'
import { useState } from 'react'
import { useAppSelector } from '../hooks'
import { selectUser } from './slice'

/** The rider, on a screen behind sign-in. A screen that is closing as she leaves still has her. */
export function useUser(): User {
  const current = useAppSelector(selectUser)
  const [atMount] = useState(current)
  const user = current ?? atMount
  if (!user) throw new Error('useUser needs a signed-in rider')
  return user
}
