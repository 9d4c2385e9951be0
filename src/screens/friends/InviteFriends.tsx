import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function InviteFriends(): ReactElement {
  return <Screen title="InviteFriends" />
}
