import type { OpeningProgress } from '@nabda/core/contract/studio/schedule'

const steps = [
  { name: 'room', screen: 'RoomNew', revisit: 'Rooms', proof: 'hasRoom' },
  {
    name: 'instructor',
    screen: 'InstructorEditor',
    revisit: 'Instructors',
    proof: 'hasInstructor',
  },
  { name: 'prices', screen: 'Products', revisit: 'Products', proof: 'hasPrices' },
  { name: 'classes', screen: 'ClassEditor', revisit: 'Schedule', proof: 'lastClassAt' },
] as const

type Step = (typeof steps)[number]

export type OpeningStep = { name: Step['name']; screen: Step['screen' | 'revisit']; done: boolean }

/** What a new studio needs before a rider can book, in order. */
export function openingSteps(progress: OpeningProgress): OpeningStep[] {
  return steps.map(({ name, screen, revisit, proof }) => {
    const done = Boolean(progress[proof])
    return { name, done, screen: done ? revisit : screen }
  })
}
