import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Classes(): ReactElement {
  return <Screen title="Classes" />
}
