import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Friends(): ReactElement {
  return <Screen title="Friends" />
}
