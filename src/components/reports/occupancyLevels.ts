import { HIGH_OCCUPANCY_PERCENT, LOW_OCCUPANCY_PERCENT } from '@nabda/core/rules/reportMetrics'
import type { ColorName } from '../../global/theme/colors'

type OccupancyLevel = { min: number; max: number; background: ColorName; text: ColorName }

const MEDIUM_OCCUPANCY_PERCENT = 70

const HIGHEST_LEVEL: OccupancyLevel = {
  min: HIGH_OCCUPANCY_PERCENT,
  max: 100,
  background: 'ink',
  text: 'surface',
}

export const OCCUPANCY_LEVELS: OccupancyLevel[] = [
  { min: 0, max: LOW_OCCUPANCY_PERCENT - 1, background: 'warningTint', text: 'warning' },
  {
    min: LOW_OCCUPANCY_PERCENT,
    max: MEDIUM_OCCUPANCY_PERCENT - 1,
    background: 'fill',
    text: 'ink',
  },
  {
    min: MEDIUM_OCCUPANCY_PERCENT,
    max: HIGH_OCCUPANCY_PERCENT - 1,
    background: 'quiet',
    text: 'surface',
  },
  HIGHEST_LEVEL,
]

export function getOccupancyLevel(percent: number): OccupancyLevel {
  return OCCUPANCY_LEVELS.find((level) => percent <= level.max) ?? HIGHEST_LEVEL
}
