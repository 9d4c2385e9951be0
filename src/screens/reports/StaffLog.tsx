import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function StaffLog(): ReactElement {
  return <Screen title="StaffLog" />
}
