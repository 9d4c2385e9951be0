import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Passkeys(): ReactElement {
  return <Screen title="Passkeys" />
}
