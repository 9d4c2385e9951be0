import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Instructors(): ReactElement {
  return <Screen title="Instructors" />
}
