import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function NoticeSettings(): ReactElement {
  return <Screen title="NoticeSettings" />
}
