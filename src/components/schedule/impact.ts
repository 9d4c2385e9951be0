import type { AffectedClass, AffectedRider, Impact } from '@nabda/core/contract/studio/impact'

/** How many classes the change applies to. */
export function countChanged(impact: Impact | undefined): number {
  return impact?.classes.filter((each) => !each.skipped).length ?? 0
}

export function countRiders(impact: Impact): number {
  return new Set(impact.classes.flatMap(({ riders }) => riders.map((rider) => rider.riderId))).size
}

export function hasAdverseOutcome({ outcome }: AffectedRider): boolean {
  return outcome === 'double_booked' || outcome === 'waitlisted'
}

function getPriority({ riders, skipped }: AffectedClass): number {
  if (riders.some(hasAdverseOutcome)) return 3
  if (skipped) return 2
  return riders.length > 0 ? 1 : 0
}

export function sortByPriority(classes: AffectedClass[]): AffectedClass[] {
  return [...classes].sort((first, second) => getPriority(second) - getPriority(first))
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
