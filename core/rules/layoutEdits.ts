import {
  cellsOf,
  type Layout,
  type LayoutBike,
  layoutFault,
  MAX_BIKES,
  MAX_MARKERS,
} from './layout'
import { type Cell, type Marker, rowOf } from './room'

export type Piece = LayoutBike | Marker
export type PieceKind = 'bike' | Marker['kind']
type Side = 'cols' | 'rows'

const axes = { cols: 'x', rows: 'y' } as const

export function pieceAt({ bikes, markers }: Layout, { x, y }: Cell): Piece | undefined {
  return [...bikes, ...markers].find((piece) =>
    cellsOf(piece).some((cell) => cell.x === x && cell.y === y),
  )
}

export function removePiece(layout: Layout, piece: Piece): Layout {
  return {
    ...layout,
    bikes: layout.bikes.filter((bike) => bike !== piece),
    markers: layout.markers.filter((marker) => marker !== piece),
  }
}

/** The layout with the first of these that fits, or null if none does. */
function fit(layout: Layout, candidates: Piece[]): Layout | null {
  const tries = candidates.map((piece) =>
    'kind' in piece
      ? { ...layout, markers: [...layout.markers, piece] }
      : { ...layout, bikes: [...layout.bikes, piece] },
  )
  return tries.find((tried) => !layoutFault(tried)) ?? null
}

/** Every way for a piece to cover the cell. */
function covering(piece: Piece, { x, y }: Cell): Piece[] {
  return cellsOf(piece).map((_, step) => ({ ...piece, x: x - step, y }))
}

/** A bike takes the lowest number that is free. A podium is two cells wide if there is room. */
export function addPiece(layout: Layout, kind: PieceKind, cell: Cell): Layout | null {
  if (kind === 'bike') {
    const taken = new Set(layout.bikes.map((bike) => bike.number))
    let number = 1
    while (taken.has(number)) number += 1
    return taken.size < MAX_BIKES ? fit(layout, [{ ...cell, number }]) : null
  }
  const widths = kind === 'podium' ? [2, 1] : [1]
  const candidates = widths.flatMap((width) => covering({ ...cell, kind, width }, cell))
  return layout.markers.length < MAX_MARKERS ? fit(layout, candidates) : null
}

export function movePiece(layout: Layout, piece: Piece, to: Cell): Layout | null {
  return fit(removePiece(layout, piece), covering(piece, to))
}

export function setMarkerWidth(layout: Layout, marker: Marker, width: number): Layout | null {
  return fit(removePiece(layout, marker), covering({ ...marker, width }, marker))
}

/** A bike that had the number gets this one's in exchange. */
export function setBikeNumber(layout: Layout, bike: LayoutBike, number: number): Layout {
  const swaps = new Map([
    [number, bike.number],
    [bike.number, number],
  ])
  const bikes = layout.bikes.map((each) => ({
    ...each,
    number: swaps.get(each.number) ?? each.number,
  }))
  return { ...layout, bikes }
}

/** From the front row back, and from left to right. */
export function numberInOrder(layout: Layout): Layout {
  const depth = (bike: Cell): number => rowOf(bike, layout.bikes, layout.markers)
  const ordered = [...layout.bikes].sort((a, b) => depth(a) - depth(b) || a.y - b.y || a.x - b.x)
  return { ...layout, bikes: ordered.map((bike, index) => ({ ...bike, number: index + 1 })) }
}

export function emptyLines(layout: Layout, side: Side): number[] {
  const cells = [...layout.bikes, ...layout.markers].flatMap(cellsOf)
  const used = new Set(cells.map((cell) => cell[axes[side]]))
  return Array.from({ length: layout[side] }, (_, line) => line).filter((line) => !used.has(line))
}

/** Grows at the far edge. Shrinks by closing up the last empty lines, so that nothing is lost. */
export function resizeGrid(layout: Layout, side: Side, size: number): Layout {
  if (size >= layout[side]) return { ...layout, [side]: size }
  const axis = axes[side]
  const closed = emptyLines(layout, side).slice(size - layout[side])
  const closeUp = <P extends Cell>(piece: P): P => ({
    ...piece,
    [axis]: piece[axis] - closed.filter((line) => line < piece[axis]).length,
  })
  return {
    ...layout,
    [side]: layout[side] - closed.length,
    bikes: layout.bikes.map(closeUp),
    markers: layout.markers.map(closeUp),
  }
}
