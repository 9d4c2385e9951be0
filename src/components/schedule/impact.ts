import type { Impact } from '@nabda/core/contract/studio/impact'

/** How many classes the change applies to. */
export function countChanged(impact: Impact | undefined): number {
  return impact?.classes.filter((each) => !each.skipped).length ?? 0
}

export function countRiders(impact: Impact): number {
  return new Set(impact.classes.flatMap(({ riders }) => riders.map((rider) => rider.riderId))).size
}
