import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function Studio(): ReactElement {
  return <Screen title="Studio" />
}
