const EARLY_MILESTONES = [1, 10, 25, 50]
const LATER_STEP = 50

export function nextMilestone(rides: number): number {
  return (
    EARLY_MILESTONES.find((milestone) => milestone > rides) ??
    (Math.floor(rides / LATER_STEP) + 1) * LATER_STEP
  )
}

export function isMilestone(rideNumber: number): boolean {
  return nextMilestone(rideNumber - 1) === rideNumber
}
