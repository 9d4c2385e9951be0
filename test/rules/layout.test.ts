import { layoutFault } from '@nabda/core/rules/layout'
import {
  addPiece,
  movePiece,
  numberInOrder,
  pieceAt,
  removePiece,
  resizeGrid,
  setBikeNumber,
} from '@nabda/core/rules/layoutEdits'
import { quickLayout } from '@nabda/core/rules/quickLayout'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const between = (min, max) => fc.integer({ min, max })

test('a quick layout has exactly the bikes and rows asked for', () => {
  fc.assert(
    fc.property(between(12, 120), between(3, 12), (bikes, rows) => {
      const layout = quickLayout(bikes, rows)
      expect(layoutFault(layout)).toBeNull()
      expect([layout.bikes.length, new Set(layout.bikes.map(({ y }) => y)).size]).toEqual([
        bikes,
        rows,
      ])
    }),
    { seed: 1 },
  )
})

test('no run of moves, numbers and sizes spoils a layout or loses anything', () => {
  const cell = fc.record({ x: between(0, 7), y: between(0, 5) })
  const edit = fc.oneof(
    fc.tuple(cell, cell).map(([from, to]) => (layout) => {
      const piece = pieceAt(layout, from)
      return piece && movePiece(layout, piece, to)
    }),
    fc.tuple(between(0, 9), between(1, 15)).map(
      ([index, number]) =>
        (layout) =>
          setBikeNumber(layout, layout.bikes[index], number),
    ),
    fc.tuple(fc.constantFrom('cols', 'rows'), between(1, 8)).map(
      ([side, size]) =>
        (layout) =>
          resizeGrid(layout, side, size),
    ),
  )
  fc.assert(
    fc.property(fc.array(edit, { minLength: 20, maxLength: 40 }), (edits) => {
      const layout = edits.reduce((last, apply) => apply(last) ?? last, quickLayout(10, 2))
      expect([layoutFault(layout), layout.bikes.length, layout.markers.length]).toEqual([
        null,
        10,
        4,
      ])
    }),
    { seed: 1 },
  )
})

test('a new bike fills the gap in the numbers, and numbering in order starts at the podium', () => {
  const room = quickLayout(8, 2)
  const added = addPiece(removePiece(room, room.bikes[2]), 'bike', { x: 3, y: 3 })
  expect(pieceAt(added, { x: 3, y: 3 })).toEqual({ x: 3, y: 3, number: 3 })

  const turned = movePiece(room, room.markers[1], { x: 1, y: 3 })
  expect(numberInOrder(turned).bikes[0]).toEqual({ x: 0, y: 2, number: 1 })
})
