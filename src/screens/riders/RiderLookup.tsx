import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function RiderLookup(): ReactElement {
  return <Screen title="RiderLookup" />
}
