import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Wallet(): ReactElement {
  return <Screen title="Wallet" />
}
