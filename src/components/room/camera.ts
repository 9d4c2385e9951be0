import { clamp, type Frame, type Point, type Size } from './geometry'

/** How far the floor's centre is from the window's, and how much the floor is enlarged. */
export type Camera = Point & { scale: number }
export type Stage = { floor: Size; view: Size }

const CLOSEST = 2

/** The scale at which the whole room shows. */
export function overviewScale({ floor, view }: Stage): number {
  return Math.min(1, view.width / floor.width, view.height / floor.height)
}

/** Keeps the floor's edges from coming inside the window. */
export function withinBounds(camera: Camera, stage: Stage): Camera {
  const farthest = overviewScale(stage)
  const scale = clamp(camera.scale, farthest, farthest < 1 ? CLOSEST : 1)
  const slackX = Math.max(0, (stage.floor.width * scale - stage.view.width) / 2)
  const slackY = Math.max(0, (stage.floor.height * scale - stage.view.height) / 2)
  return { scale, x: clamp(camera.x, -slackX, slackX), y: clamp(camera.y, -slackY, slackY) }
}

/** What is under `focus`, a point in the window, stays under it. */
export function zoomed(camera: Camera, stage: Stage, factor: number, focus?: Point): Camera {
  const { scale } = withinBounds({ ...camera, scale: camera.scale * factor }, stage)
  const growth = scale / camera.scale
  const x = focus ? focus.x - stage.view.width / 2 : 0
  const y = focus ? focus.y - stage.view.height / 2 : 0
  return { scale, x: x + (camera.x - x) * growth, y: y + (camera.y - y) * growth }
}

/** Moves no further than it must to show the whole frame. */
export function showing({ x, y, scale }: Camera, { floor, view }: Stage, frame: Frame): Camera {
  const start = (frame.start - floor.width / 2) * scale
  const top = (frame.top - floor.height / 2) * scale
  return {
    scale,
    x: clamp(x, -view.width / 2 - start, view.width / 2 - start - frame.width * scale),
    y: clamp(y, -view.height / 2 - top, view.height / 2 - top - frame.height * scale),
  }
}
