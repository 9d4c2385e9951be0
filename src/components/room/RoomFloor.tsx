import type { Cell, Marker } from '@nabda/core/rules/room'
import type { ReactElement } from 'react'
import { frameOf, type Grid, type Size } from './geometry'
import RoomBike, { type DrawnBike } from './RoomBike'
import RoomCell from './RoomCell'
import RoomMarker from './RoomMarker'
import { useSteady } from './useSteady'

export type FloorProps = {
  room: Grid & { markers: readonly Marker[] }
  bikes: readonly DrawnBike[]
  podiumName?: string
  onPressBike?: (id: string) => void
  /** With this, the empty cells are drawn too. */
  onPressCell?: (cell: Cell) => void
  onPressMarker?: (marker: Marker) => void
  /** An empty cell, or one that a marker covers. */
  selectedCell?: Cell | null
}

type Props = FloorProps & { cell: Size; captioned: boolean }

function covers({ x, y, width = 1 }: Cell & { width?: number }, cell?: Cell | null): boolean {
  return cell?.y === y && cell.x >= x && cell.x < x + width
}

function emptyCells({ room, bikes }: FloorProps): Cell[] {
  const things = [...room.markers, ...bikes]
  return Array.from({ length: room.cols * room.rows }, (_, index) => ({
    x: index % room.cols,
    y: Math.floor(index / room.cols),
  })).filter((cell) => !things.some((thing) => covers(thing, cell)))
}

/** Everything that stands in the room, each in its cell. */
export default function RoomFloor(props: Props): ReactElement {
  const { room, bikes, podiumName, onPressMarker, selectedCell, cell, captioned } = props
  const onPressBike = useSteady(props.onPressBike)
  const onPressCell = useSteady(props.onPressCell)
  return (
    <>
      {room.markers.map((marker) => (
        <RoomMarker
          key={`${marker.x},${marker.y}`}
          marker={marker}
          frame={frameOf(marker, cell, marker.width)}
          podiumName={podiumName}
          selected={covers(marker, selectedCell)}
          onPress={onPressMarker}
        />
      ))}
      {bikes.map((bike) => (
        <RoomBike
          key={bike.id}
          {...bike}
          {...frameOf(bike, cell)}
          captioned={captioned}
          onPress={onPressBike}
        />
      ))}
      {onPressCell &&
        emptyCells(props).map((empty) => (
          <RoomCell
            key={`${empty.x},${empty.y}`}
            {...empty}
            {...frameOf(empty, cell)}
            selected={covers(empty, selectedCell)}
            onPress={onPressCell}
          />
        ))}
    </>
  )
}
