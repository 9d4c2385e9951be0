import type { ComponentProps, ReactElement } from 'react'
import SheetConfirm from '../common/SheetConfirm'
import PanelImpact from './PanelImpact'
import { type ImpactQuery, useImpactConfirmation } from './useImpactConfirmation'

type Props = Omit<ComponentProps<typeof SheetConfirm>, 'needsNetwork'> & {
  /** The change's preview. While it is skipped, the sheet shows only its children. */
  preview: ImpactQuery
  /** What to say when no class is concerned. */
  nothing?: string
}

/** A confirmation sheet that displays `preview`, and is disabled until that has loaded. */
export default function SheetImpact({ nothing, children, ...sheet }: Props): ReactElement {
  const { preview, ...confirmation } = useImpactConfirmation(sheet)
  return (
    <SheetConfirm {...sheet} {...confirmation}>
      {children}
      {!preview.isUninitialized && <PanelImpact preview={preview} nothing={nothing} />}
    </SheetConfirm>
  )
}
