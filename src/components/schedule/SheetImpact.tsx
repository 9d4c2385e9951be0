import type { Impact } from '@nabda/core/contract/studio/impact'
import type { ComponentProps, ReactElement } from 'react'
import type { Query } from '../../global/query'
import SheetConfirm from '../common/SheetConfirm'
import PanelImpact from './PanelImpact'

type Props = Omit<ComponentProps<typeof SheetConfirm>, 'needsNetwork'> & {
  /** The change's preview. While it is skipped, the sheet shows only its children. */
  preview: Query<Impact>
  /** What to say when no class is concerned. */
  nothing?: string
}

/** Asks before a change, showing what it would do. It can't be confirmed unseen. */
export default function SheetImpact({ preview, nothing, children, ...sheet }: Props): ReactElement {
  const isSeen = preview.currentData !== undefined && !preview.isFetching && !preview.error
  return (
    <SheetConfirm {...sheet} disabled={!isSeen || sheet.disabled}>
      {children}
      {!preview.isUninitialized && <PanelImpact preview={preview} nothing={nothing} />}
    </SheetConfirm>
  )
}
