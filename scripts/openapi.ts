import { writeFile } from 'node:fs/promises'
import { openApiDocument } from './openApiDocument'

await writeFile(new URL('../docs/openapi.json', import.meta.url), await openApiDocument())
