import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function DeskSale(): ReactElement {
  return <Screen title="DeskSale" />
}
