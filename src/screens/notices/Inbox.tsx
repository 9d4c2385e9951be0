import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Inbox(): ReactElement {
  return <Screen title="Inbox" />
}
