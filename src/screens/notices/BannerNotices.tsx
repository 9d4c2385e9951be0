import type { ReactElement } from 'react'
import CardNoticesOff from '../../components/notices/CardNoticesOff'
import RowNotice from '../../components/notices/RowNotice'
import { useNow } from '../../global/hooks/useNow'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import {
  FIRST_PAGE,
  useLatestNoticesQuery,
  useMarkNoticesReadMutation,
} from '../../redux/notices/endpoints'
import { bannerDismissed } from '../../redux/notices/slice'
import { useNoticeBody } from './useNoticeBody'
import { useTurnOnNotices } from './useNoticePermission'
import { useOpenNotice } from './useOpenNotice'

const MOST_SHOWN = 3

/** Stands in for the notices that she has not allowed. Once dismissed, it returns only with news. */
export default function BannerNotices(): ReactElement | null {
  const dispatch = useAppDispatch()
  const now = useNow()
  const formatBody = useNoticeBody()
  const open = useOpenNotice()
  const turnOn = useTurnOnNotices()
  const [markRead] = useMarkNoticesReadMutation()
  const { hasAsked, isAllowed, isBannerDismissed } = useAppSelector((state) => state.notices)
  const notices = useLatestNoticesQuery(FIRST_PAGE).data?.notifications ?? []
  const missed = notices.filter(({ read }) => !read).slice(0, MOST_SHOWN)

  async function dismiss(): Promise<void> {
    dispatch(bannerDismissed())
    if (missed.length > 0) await markRead({ body: { ids: missed.map(({ id }) => id) } }).unwrap()
  }

  const isDenied = hasAsked && isAllowed === false
  if (!isDenied || (isBannerDismissed && missed.length === 0)) return null
  return (
    <CardNoticesOff hasMissed={missed.length > 0} onTurnOn={turnOn} onDismiss={dismiss}>
      {missed.map((notice) => (
        <RowNotice
          key={notice.id}
          compact
          notice={{ ...notice, body: formatBody(notice) }}
          now={now}
          onPress={() => open(notice)}
        />
      ))}
    </CardNoticesOff>
  )
}
