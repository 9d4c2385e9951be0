import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Rooms(): ReactElement {
  return <Screen title="Rooms" />
}
