import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Reports(): ReactElement {
  return <Screen title="Reports" />
}
