import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Products(): ReactElement {
  return <Screen title="Products" />
}
