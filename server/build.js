import { readFileSync } from 'node:fs'
import { build } from 'esbuild'

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'))

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts', 'admin.ts'],
  outdir: 'dist',
  bundle: true,
  // The core is TypeScript source, so it goes into the bundle. Libraries stay in node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@nabda/core'),
  // The root tsconfig extends a React Native package, which a server-only install lacks.
  tsconfig: 'tsconfig.json',
  format: 'esm',
  platform: 'node',
  target: 'node20',
  charset: 'utf8',
  sourcemap: true,
  logLevel: 'warning',
})
