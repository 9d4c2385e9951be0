import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Schedule(): ReactElement {
  return <Screen title="Schedule" />
}
