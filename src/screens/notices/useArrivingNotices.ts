import { noticeLink } from '@nabda/core/contract/notices'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../global/hooks/useServices'
import type { LocalNotice } from '../../global/services/phone'
import { useAppDispatch } from '../../redux/hooks'
import { FIRST_PAGE, useLatestNoticesQuery } from '../../redux/notices/endpoints'
import { showNotice } from '../../redux/notices/phoneNotices'
import { useNoticeBody } from './useNoticeBody'
import { useOpenNotice } from './useOpenNotice'

const MOST_AT_ONCE = 3

/** Shows on the phone each notice that reaches her inbox, and opens whichever one she taps. */
export function useArrivingNotices(): void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const formatBody = useNoticeBody()
  const { localNotices, crashReports } = useServices()
  const notices = useLatestNoticesQuery(FIRST_PAGE).data?.notifications
  // The first inbox that this phone holds is what she had already.
  const knownIds = useRef<string[] | null>(null)

  useEffect(() => {
    if (!notices) return
    const known = knownIds.current
    knownIds.current = notices.map((notice) => notice.id)
    const arrivals = notices.filter((notice) => !notice.read && known && !known.includes(notice.id))
    for (const notice of arrivals.slice(0, MOST_AT_ONCE).reverse()) {
      dispatch(showNotice({ ...notice, body: formatBody(notice) }, t('notices.channel'))).catch(
        (error: unknown) => crashReports.record(error),
      )
    }
  }, [notices, t, formatBody, dispatch, crashReports])

  const open = useOpenNotice()
  const openTapped = useEffectEvent((data: LocalNotice['data']) => {
    const link = noticeLink.safeParse(data).data
    if (link) open({ id: data.noticeId, link })
  })
  useEffect(() => localNotices.onTap((data) => openTapped(data)), [localNotices])
}
