import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Bookings(): ReactElement {
  return <Screen title="Bookings" />
}
