import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function BikeMap(): ReactElement {
  return <Screen title="BikeMap" />
}
