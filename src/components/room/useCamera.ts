import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import { Animated, type ViewStyle } from 'react-native'
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler'
import { type Camera, overviewScale, showing, type Stage, withinBounds, zoomed } from './camera'
import type { Frame } from './geometry'

type Controls = {
  gesture: ReturnType<typeof useSimultaneousGestures>
  style: Animated.WithAnimatedValue<ViewStyle>
  zoomBy: (factor: number) => void
}

/** A shorter movement is still a tap on a bike. */
const DRAG_DISTANCE = 8

/** Pinches and pans the floor without rendering it again, and keeps `subject` in sight. */
export function useCamera(stage: Stage, subject: Frame | undefined, opening?: Frame): Controls {
  const camera = useRef<Camera | null>(null)
  const [offset] = useState(() => new Animated.ValueXY())
  const [scale] = useState(() => new Animated.Value(1))

  function move(change: (from: Camera) => Camera): void {
    const next = withinBounds(change(camera.current ?? { x: 0, y: 0, scale: 1 }), stage)
    camera.current = next
    offset.setValue({ x: next.x, y: next.y })
    scale.setValue(next.scale)
  }

  const settle = useEffectEvent(() => {
    const frame = subject ?? (camera.current ? undefined : opening)
    move((from) => (frame ? showing(from, stage, frame) : from))
  })
  const { floor, view } = stage
  useLayoutEffect(
    () => settle(),
    [floor.width, floor.height, view.width, view.height, subject?.start, subject?.top],
  )

  const enabled = overviewScale(stage) < 1
  const pinch = usePinchGesture({
    enabled,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      move((from) => zoomed(from, stage, scaleChange, { x: focalX, y: focalY })),
  })
  const pan = usePanGesture({
    enabled,
    averageTouches: true,
    minDistance: DRAG_DISTANCE,
    onUpdate: ({ changeX, changeY }) =>
      move((from) => ({ ...from, x: from.x + changeX, y: from.y + changeY })),
  })

  return {
    gesture: useSimultaneousGestures(pinch, pan),
    style: { transform: [...offset.getTranslateTransform(), { scale }] },
    zoomBy: (factor) => move((from) => zoomed(from, stage, factor)),
  }
}
