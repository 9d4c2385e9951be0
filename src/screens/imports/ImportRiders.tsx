import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function ImportRiders(): ReactElement {
  return <Screen title="ImportRiders" />
}
