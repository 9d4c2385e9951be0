import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function RiderProfile(): ReactElement {
  return <Screen title="RiderProfile" />
}
