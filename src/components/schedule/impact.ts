import type { Impact } from '@nabda/core/contract/studio/impact'

/** How many classes the change applies to. */
export function countChanged(impact: Impact | undefined): number {
  return impact?.classes.filter((each) => !each.skipped).length ?? 0
}

export function countRiders(impact: Impact): number {
  return new Set(impact.classes.flatMap(({ riders }) => riders.map((rider) => rider.riderId))).size
}

/** Omits class IDs, because each preview of new classes generates different ones. */
function serializeOutcomes({ classes }: Impact): string {
  return classes
    .filter(({ skipped }) => !skipped)
    .flatMap(({ class: { startsAt }, riders }) => [
      startsAt,
      ...riders.map(({ riderId, outcome }) => `${startsAt} ${riderId} ${outcome}`),
    ])
    .sort()
    .join()
}

export function haveSameOutcomes(first: Impact, second: Impact): boolean {
  return serializeOutcomes(first) === serializeOutcomes(second)
}
