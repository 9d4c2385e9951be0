import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Account(): ReactElement {
  return <Screen title="Account" />
}
