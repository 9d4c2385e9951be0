import type { Notice } from '@nabda/core/contract/notices'
import { useCallback } from 'react'
import { useFormat } from '../../global/hooks/useFormat'

const CLOCK_TIME = /\d:\d\d/

/** The server does not know the device's time zone, so the app appends the studio's zone name. */
export function useNoticeBody(): (notice: Notice) => string {
  const format = useFormat()
  return useCallback(
    ({ title, body }) => (CLOCK_TIME.test(`${title} ${body}`) ? format.zoned(body) : body),
    [format],
  )
}
