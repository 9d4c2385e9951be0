import type { ReactElement } from 'react'
import Screen from '../../components/common/Screen'

export default function StudioSettings(): ReactElement {
  return <Screen title="StudioSettings" />
}
