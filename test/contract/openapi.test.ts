import { readFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { openApiDocument } from '../../scripts/openApiDocument'

test('the committed OpenAPI document is current (if not, `npm run openapi`)', async () => {
  const committed = await readFile(new URL('../../docs/openapi.json', import.meta.url), 'utf8')
  expect(JSON.parse(committed)).toEqual(JSON.parse(await openApiDocument()))
})
