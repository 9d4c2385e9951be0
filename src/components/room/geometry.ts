import type { Cell } from '@nabda/core/rules/room'
import type { ViewStyle } from 'react-native'

export type Size = { width: number; height: number }
export type Point = { x: number; y: number }
export type Grid = { cols: number; rows: number }
/** Where a cell is drawn. */
export type Frame = Size & { start: number; top: number }

/** A whole cell takes the tap, so none is smaller than a thumb. */
export const SMALLEST_CELL = 44
const LARGEST_CELL = 96
/** Rows spread into spare height, up to this many times a cell's width. */
const TALLEST_ROW = 1.5
export const CAPTION_HEIGHT = 16

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most)
}

/** The cell that best fills the space. The room may then be larger than the space. */
export function cellSizeFor({ cols, rows }: Grid, space: Size, captioned: boolean): Size {
  const caption = captioned ? CAPTION_HEIGHT : 0
  const rowHeight = Math.max(Math.floor(space.height / rows) - caption, SMALLEST_CELL)
  const widest = Math.min(LARGEST_CELL, Math.floor(rowHeight * TALLEST_ROW))
  const width = clamp(Math.floor(space.width / cols), SMALLEST_CELL, widest)
  const tallest = Math.min(Math.floor(width * TALLEST_ROW), LARGEST_CELL + CAPTION_HEIGHT)
  return { width, height: Math.min(rowHeight, tallest) + caption }
}

export function floorSizeOf({ cols, rows }: Grid, cell: Size): Size {
  return { width: cols * cell.width, height: rows * cell.height }
}

export function frameOf({ x, y }: Cell, cell: Size, span = 1): Frame {
  return {
    start: x * cell.width,
    top: y * cell.height,
    width: span * cell.width,
    height: cell.height,
  }
}

/** Positions by layout rather than by transform, because TalkBack orders views by layout bounds. */
export function getFrameStyle({ start, top, width, height }: Frame): ViewStyle {
  // eslint-disable-next-line no-restricted-syntax -- the room is laid out LTR in every locale
  return { position: 'absolute', left: start, top, width, height }
}
