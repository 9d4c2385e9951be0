import { cellsOf, type Layout } from './layout'

const NARROWEST_ROOM = 4

/** A room to start from: centred rows facing a podium between two fans, and a door at the back. */
export function quickLayout(bikeCount: number, rowCount: number): Layout {
  const cols = Math.max(Math.ceil(bikeCount / rowCount), NARROWEST_ROOM)
  const centred = (width: number): number => Math.floor((cols - width) / 2)
  const cells = Array.from({ length: rowCount }, (_, row) => {
    // Bikes that don't divide evenly go to the back rows.
    const width = Math.floor((bikeCount + row) / rowCount)
    return cellsOf({ x: centred(width), y: row + 1, width })
  }).flat()
  const podiumWidth = 2 + (cols % 2)
  return {
    cols,
    rows: rowCount + 2,
    bikes: cells.map((cell, index) => ({ ...cell, number: index + 1 })),
    markers: [
      { kind: 'fan', x: 0, y: 0, width: 1 },
      { kind: 'podium', x: centred(podiumWidth), y: 0, width: podiumWidth },
      { kind: 'fan', x: cols - 1, y: 0, width: 1 },
      { kind: 'door', x: 0, y: rowCount + 1, width: 1 },
    ],
  }
}
