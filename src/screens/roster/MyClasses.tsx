import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function MyClasses(): ReactElement {
  return <Screen title="MyClasses" />
}
