import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function ClassEditor(): ReactElement {
  return <Screen title="ClassEditor" />
}
