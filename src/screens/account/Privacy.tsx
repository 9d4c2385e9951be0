import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Privacy(): ReactElement {
  return <Screen title="Privacy" />
}
