import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Roster(): ReactElement {
  return <Screen title="Roster" />
}
