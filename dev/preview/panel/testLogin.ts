import type { SignedIn } from '@nabda/core/contract/auth'
import { localNotices } from '../services/localNotices'
import { eraseAppData, tokenStore } from '../services/storage'
import { createSetting } from '../setting'

const nextToken = createSetting<string | null>('nextToken', null)

/** The running app would go on saving the last rider's data, so the swap waits for a reload. */
export async function logInAs(key: string): Promise<void> {
  const response = await fetch(`/dev/logins/${key}`, { method: 'POST' })
  if (!response.ok) return alert(((await response.json()) as Error).message)
  nextToken.set(((await response.json()) as SignedIn).token)
  location.reload()
}

/** Before the app starts. */
export async function finishTestLogin(): Promise<void> {
  const token = nextToken.get()
  if (!token) return
  nextToken.set(null)
  eraseAppData()
  await Promise.all([localNotices.cancelAll(), tokenStore.write(token)])
}
