import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rm, stat } from 'node:fs/promises'
import { join, relative, resolve, sep } from 'node:path'
import { promisify } from 'node:util'

type Platform = 'ios' | 'android'
type LinkedPackages = Record<string, { platforms: Record<Platform, object | null> } | undefined>

const PLATFORMS: Platform[] = ['ios', 'android']
const OUT = resolve('build/bundle')
const MAX_MEGABYTES = 6
const NEVER_SHIPPED = ['dev', 'test', 'bench', 'scripts', 'server']
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

// These bundles are only checked. Xcode and Gradle make the ones that ship, and have no default.
const serverUrl = process.env.NABDA_SERVER_URL ?? 'https://nabda.example'

async function run(program: string, args: string[]): Promise<string> {
  const env = { ...process.env, NABDA_SERVER_URL: serverUrl }
  const { stdout } = await promisify(execFile)(program, args, { env })
  return stdout
}

function reactNative(command: string, options: Record<string, string> = {}): Promise<string> {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])
  return run(process.execPath, ['node_modules/react-native/cli.js', command, ...flags])
}

function fail(problem: string): void {
  console.error(problem)
  process.exitCode = 1
}

async function checkBillingModule(): Promise<void> {
  const outputPath = join(OUT, 'codegen')
  await reactNative('codegen', { path: 'modules/store-billing', source: 'library', outputPath })
  const generated = {
    ios: 'build/generated/ios/ReactCodegen/StoreBillingSpec/StoreBillingSpec.h',
    android: 'android/app/build/generated/source/codegen/jni/StoreBillingSpec.h',
  }
  const config: { dependencies: LinkedPackages } = JSON.parse(await reactNative('config'))

  for (const platform of PLATFORMS) {
    if (!existsSync(join(outputPath, generated[platform]))) {
      fail(`${platform}: codegen made nothing from the store-billing spec`)
    } else if (!config.dependencies['@nabda/store-billing']?.platforms[platform]) {
      fail(`${platform}: store-billing does not autolink`)
    } else {
      console.log(`${platform}: store-billing passes codegen and autolinks`)
    }
  }
}

async function checkBundle(platform: Platform): Promise<void> {
  const script = join(OUT, `${platform}.js`)
  const bytecode = join(OUT, `${platform}.hbc`)
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
  })
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform] ?? 'linux64-bin/hermesc'}`
  await run(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, script])

  const map: { sources: string[] } = JSON.parse(await readFile(`${script}.map`, 'utf8'))
  const files = map.sources.map((source) => relative('.', source))
  const megabytes = (await stat(bytecode)).size / 1e6
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode from ${files.length} files`)

  if (megabytes > MAX_MEGABYTES) fail(`${platform}: over the limit of ${MAX_MEGABYTES} MB`)
  if (!files.includes('index.js')) fail(`${platform}: the source map's paths cannot be read`)
  for (const file of files) {
    if (NEVER_SHIPPED.some((folder) => file.startsWith(folder + sep))) {
      fail(`${platform}: ${file} must not be in a release`)
    }
  }
}

console.log(`Bundling for ${serverUrl}`)
await rm(OUT, { recursive: true, force: true })
await mkdir(OUT, { recursive: true })
await checkBillingModule()
for (const platform of PLATFORMS) await checkBundle(platform)
