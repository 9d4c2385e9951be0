import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Shop(): ReactElement {
  return <Screen title="Shop" />
}
