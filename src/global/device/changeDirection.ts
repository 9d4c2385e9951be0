type Layout = { isRTL: boolean; allowRTL(on: boolean): void; forceRTL(on: boolean): void }
type Restarter = { restart(reason: string): void; getReason(): Promise<string | null> }

/** Android saves the direction in the background, and a restart kills the process at once. */
const SAVE_MILLIS = 400

export async function changeDirection(
  direction: 'ltr' | 'rtl',
  layout: Layout,
  app: Restarter,
): Promise<void> {
  const rightToLeft = direction === 'rtl'
  layout.allowRTL(rightToLeft)
  layout.forceRTL(rightToLeft)
  if (layout.isRTL === rightToLeft) return
  // If the last restart was for this direction and did not bring it, another would loop.
  if ((await app.getReason()) === direction) return
  setTimeout(() => app.restart(direction), SAVE_MILLIS)
}
