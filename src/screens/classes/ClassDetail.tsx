import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function ClassDetail(): ReactElement {
  return <Screen title="ClassDetail" />
}
