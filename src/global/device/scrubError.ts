const ERROR_CLASS = /^([A-Z][A-Za-z]*)?Error$/
/** A line of a Hermes stack that points into the app's own bundle. */
const FRAME =
  /^ +at ([\w$?]+) \((?:address at )?.*?(main\.jsbundle|index\.android\.bundle)(:\d+:\d+)\)$/gm

/**
 * Keeps only what comes from the program: the error's class and its places in the bundle.
 * A message can quote anything that she typed, and no pattern can recognise a name, so none is kept.
 */
export function scrubError(thrown: unknown): Error {
  const { name = '', message = '', stack = '' } = thrown instanceof Error ? thrown : {}
  const kind = ERROR_CLASS.test(name) ? name : 'Error'
  const frames = [...String(stack).replace(message, '').matchAll(FRAME)].map(
    ([, inFunction, bundle, place]) => `    at ${inFunction} (${bundle}${place})`,
  )
  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') })
}
