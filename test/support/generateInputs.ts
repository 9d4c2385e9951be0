import { paramNamesOf, type Route } from '@nabda/core/contract/route'
import { z } from 'zod'
import type { RouteFixture } from './routeFixture'

const DEFAULT_VALUES = { number: 1, integer: 1, boolean: false, string: 'sample' }

function generateValue(jsonSchema, fieldValues: RouteFixture['fieldValues']) {
  const generate = (subschema) => generateValue(subschema, fieldValues)
  if (jsonSchema.allOf) return Object.assign({}, ...jsonSchema.allOf.map(generate))
  if (jsonSchema.anyOf) return generate(jsonSchema.anyOf[0])
  if (jsonSchema.enum) return jsonSchema.enum[0]
  if (jsonSchema.const) return jsonSchema.const
  if (jsonSchema.format === 'uuid') return fieldValues.bikeId

  const [type = 'string'] = [jsonSchema.type].flat()
  if (type === 'array') return [generate(jsonSchema.items)]
  if (type !== 'object') return DEFAULT_VALUES[type]
  return Object.fromEntries(
    Object.entries(jsonSchema.properties ?? {}).map(([name, property]) => [
      name,
      name in fieldValues ? fieldValues[name] : generate(property),
    ]),
  )
}

function generateFromSchema(schema: z.ZodType | undefined, { fieldValues }: RouteFixture) {
  if (!schema) return undefined
  return generateValue(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), fieldValues)
}

/** Well-formed inputs for `route`: one for each fixture id that its path could take. */
export function generateInputs(route: Route, fixture: RouteFixture) {
  const paramNames = paramNamesOf(route)
  const ids = paramNames.length > 0 ? fixture.allIds : [undefined]
  return ids.map((id) => ({
    params: Object.fromEntries(paramNames.map((name) => [name, fixture.fieldValues[name] ?? id])),
    query: generateFromSchema(route.query, fixture),
    body: route.upload ? 'Email\none@example.com' : generateFromSchema(route.body, fixture),
  }))
}

/** Copies of `value`, each with one nested property set to `replacement`. */
export function generateMutations(value: unknown, replacement: unknown) {
  if (typeof value !== 'object' || value === null) return []
  const copyWith = (key: string, child: unknown) =>
    Object.assign(structuredClone(value), { [key]: child })
  return Object.entries(value).flatMap(([key, child]) => [
    { path: [key], value: copyWith(key, replacement) },
    ...generateMutations(child, replacement).map((mutation) => ({
      path: [key, ...mutation.path],
      value: copyWith(key, mutation.value),
    })),
  ])
}
