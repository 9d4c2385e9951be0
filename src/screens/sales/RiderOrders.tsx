import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function RiderOrders(): ReactElement {
  return <Screen title="RiderOrders" />
}
