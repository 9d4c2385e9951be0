import { type ReactElement, useEffect } from 'react'
import { noticeOnScreen, showDueNotices, tapNotice } from '../services/localNotices'
import { useSetting } from '../setting'

type Props = { top: number }

const SHOWN_MS = 7000

export default function BannerNotice({ top }: Props): ReactElement | null {
  const notice = useSetting(noticeOnScreen)

  useEffect(() => {
    const timer = setInterval(showDueNotices, 1000)
    return () => clearInterval(timer)
  }, [])

  useEffect(() => {
    const timer = setTimeout(() => noticeOnScreen.set(null), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [notice])

  if (!notice) return null
  return (
    <button
      className="system-card"
      data-testid="phone-notice"
      dir="auto"
      onClick={() => tapNotice(notice)}
      style={{ top: top + 4 }}>
      <strong>{notice.title}</strong>
      <span>{notice.body}</span>
    </button>
  )
}
