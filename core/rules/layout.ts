import type { Cell, Marker } from './room'

export const MAX_GRID_SIDE = 40
export const MAX_BIKES = 200
export const MAX_MARKERS = 40
export const MAX_BIKE_NUMBER = 999

/** A bike that has not been saved yet has no id. */
export type LayoutBike = Cell & { id?: string; number: number }
export type Layout = { cols: number; rows: number; bikes: LayoutBike[]; markers: Marker[] }

export function cellsOf({ x, y, width = 1 }: Cell & { width?: number }): Cell[] {
  return Array.from({ length: width }, (_, step) => ({ x: x + step, y }))
}

type LayoutFault = { path: (string | number)[]; problem: 'out_of_range' | 'repeated' }

/** The first thing that is off the grid, shares a cell or shares a number. */
export function layoutFault(layout: Layout): LayoutFault | null {
  const filled = new Set<string>()
  for (const list of ['markers', 'bikes'] as const) {
    for (const [index, piece] of layout[list].entries()) {
      for (const { x, y } of cellsOf(piece)) {
        if (x < 0 || x >= layout.cols) return { path: [list, index, 'x'], problem: 'out_of_range' }
        if (y < 0 || y >= layout.rows) return { path: [list, index, 'y'], problem: 'out_of_range' }
        if (filled.has(`${x},${y}`)) return { path: [list, index, 'x'], problem: 'repeated' }
        filled.add(`${x},${y}`)
      }
    }
  }
  for (const field of ['number', 'id'] as const) {
    const values = layout.bikes.map((bike) => bike[field])
    const index = values.findIndex((value, at) => value && values.indexOf(value) < at)
    if (index >= 0) return { path: ['bikes', index, field], problem: 'repeated' }
  }
  return null
}
