import type { Layout, LayoutBike } from '@nabda/core/rules/layout'
import {
  addPiece,
  movePiece,
  type Piece,
  pieceAt,
  type PieceKind,
} from '@nabda/core/rules/layoutEdits'
import type { Cell } from '@nabda/core/rules/room'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '../../global/hooks/useToast'
import type { FloorProps } from '../room/RoomFloor'
import { useDrawnBikes } from './useDrawnBikes'

export type LayoutEditor = {
  layout: Layout
  isEdited: boolean
  /** What a tap on an empty place adds, while nothing is selected. */
  tool: PieceKind
  setTool: (tool: PieceKind) => void
  selected: Piece | undefined
  deselect: () => void
  /** Null is an edit that did not fit. */
  apply: (next: Layout | null) => void
  undo: () => void
  floor: FloorProps
}

/** Editing by taps alone, so that it works by screen reader too: select a thing, then its place. */
export function useLayoutEditor(
  initial: Layout,
  outOfService?: (bike: LayoutBike) => boolean,
): LayoutEditor {
  const { t } = useTranslation()
  const toast = useToast()
  const [history, setHistory] = useState<Layout[]>([])
  const [tool, setTool] = useState<PieceKind>('bike')
  const [selectedCell, setSelectedCell] = useState<Cell | null>(null)
  const layout = history.at(-1) ?? initial
  const selected = selectedCell ? pieceAt(layout, selectedCell) : undefined
  const bikes = useDrawnBikes(layout, { outOfService, selected })
  const deselect = (): void => setSelectedCell(null)
  const toggle = (piece?: Piece): void =>
    setSelectedCell(piece && piece !== selected ? piece : null)

  function apply(next: Layout | null): void {
    if (!next) {
      toast.warn(t('rooms.editor.noSpace'))
      return
    }
    setHistory([...history, next])
    setSelectedCell((selected && pieceAt(next, selected)) ?? null)
  }

  function undo(): void {
    setHistory(history.slice(0, -1))
    deselect()
  }

  const floor: FloorProps = {
    room: layout,
    bikes,
    selectedCell,
    onPressBike: (number) => toggle(layout.bikes.find((bike) => String(bike.number) === number)),
    onPressMarker: toggle,
    onPressCell: (cell) =>
      apply(selected ? movePiece(layout, selected, cell) : addPiece(layout, tool, cell)),
  }
  return {
    layout,
    isEdited: history.length > 0,
    tool,
    setTool,
    selected,
    deselect,
    apply,
    undo,
    floor,
  }
}
