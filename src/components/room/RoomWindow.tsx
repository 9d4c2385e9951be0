import type { ReactElement } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Unmirrored from '../common/Unmirrored'
import { overviewScale } from './camera'
import { cellSizeFor, floorSizeOf, frameOf, type Size } from './geometry'
import RoomFloor, { type FloorProps } from './RoomFloor'
import RoomZoom, { ZOOM_BAR_HEIGHT } from './RoomZoom'
import { useCamera } from './useCamera'

type Props = FloorProps & { space: Size; captioned: boolean }

/** Kept clear round the floor, until the cells need it. */
export const ROOM_PADDING = 8

/** The part of the floor that is in sight. A room too large for it can be pinched and dragged. */
export default function RoomWindow({ space, ...contents }: Props): ReactElement {
  const { room, bikes, selectedCell, captioned } = contents
  const inner = { width: space.width - 2 * ROOM_PADDING, height: space.height - 2 * ROOM_PADDING }
  const roomiest = floorSizeOf(room, cellSizeFor(room, inner, captioned))
  const barHeight = overviewScale({ floor: roomiest, view: space }) < 1 ? ZOOM_BAR_HEIGHT : 0
  const cell = cellSizeFor(room, { ...inner, height: inner.height - barHeight }, captioned)
  const floor = floorSizeOf(room, cell)
  const view = { ...space, height: space.height - barHeight }

  const chosen = selectedCell ?? bikes.find((bike) => bike.selected)
  const podium = room.markers.find((marker) => marker.kind === 'podium')
  const camera = useCamera(
    { floor, view },
    chosen && frameOf(chosen, cell),
    podium && frameOf(podium, cell, podium.width),
  )
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={camera.gesture}>
        <View testID="pannable" collapsable={false} style={[styles.window, view]}>
          <Animated.View style={[floor, camera.style]}>
            <Unmirrored style={floor}>
              <RoomFloor {...contents} cell={cell} />
            </Unmirrored>
          </Animated.View>
        </View>
      </GestureDetector>
      {barHeight > 0 && <RoomZoom onZoom={camera.zoomBy} />}
    </View>
  )
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
