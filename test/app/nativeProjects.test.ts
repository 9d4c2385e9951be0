import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { transformSync } from '@babel/core'
import { parse as parseProject } from '@bacons/xcode/json'
import plist from 'plist'
import sharp from 'sharp'
import { afterEach, describe, expect, test, vi } from 'vitest'
import babelConfig from '../../babel.config'

const read = (path) => readFileSync(path, 'utf8')
const fonts = readdirSync('src/assets/fonts').filter((file) => file.endsWith('.ttf'))
const info = plist.parse(read('ios/Nabda/Info.plist'))
const gradle = read('android/app/build.gradle')
const { objects, rootObject } = parseProject(read('ios/Nabda.xcodeproj/project.pbxproj'))
const all = (isa) => Object.values(objects).filter((object) => object.isa === isa)
const [debug, release] = all('XCBuildConfiguration')
  .map((configuration) => configuration.buildSettings)
  .filter((settings) => settings.PRODUCT_NAME)

function filesUnder(id, folder) {
  const { children, path = '', sourceTree } = objects[id]
  if (sourceTree !== '<group>' || path === 'Pods') return []
  const here = join(folder, path)
  return children ? children.flatMap((child) => filesUnder(child, here)) : [here]
}

describe('iOS', () => {
  test('every file that the project names exists', () => {
    const files = filesUnder(objects[rootObject].mainGroup, 'ios')
    expect(files).toContain('ios/Nabda/ar.lproj/InfoPlist.strings')
    expect(files.filter((file) => !existsSync(file))).toEqual([])
  })

  test('every font is copied into the app and registered', () => {
    const copied = all('PBXResourcesBuildPhase')[0]
      .files.map((id) => objects[objects[id].fileRef])
      .map((file) => file.name ?? basename(file.path))
    expect(copied).toEqual(expect.arrayContaining([...fonts, 'PrivacyInfo.xcprivacy']))
    expect(info.UIAppFonts).toEqual(fonts)
  })

  const prompts = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  test.each(['CFBundleDisplayName', ...prompts])('%s is in English and Arabic', (key) => {
    expect(read('ios/Nabda/en.lproj/InfoPlist.strings')).toContain(`"${key}" = "${info[key]}";`)
    expect(read('ios/Nabda/ar.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`^"${key}" = "\\p{Script=Arabic}[^"a-z]+";$`, 'mu'),
    )
  })

  test('the store icon is 1024 pixels square and opaque', async () => {
    const icon = sharp('ios/Nabda/Images.xcassets/AppIcon.appiconset/icon.png')
    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
  })
})

describe('Android', () => {
  test('a release is signed only with the upload key, and stops without it', () => {
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.upload'])
    expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.upload/)
    expect(gradle).toMatch(/"preReleaseBuild"\) task\.dependsOn\(requireUploadKey\)/)
  })

  test('every picture and rule file that is named exists', () => {
    const main = 'android/app/src/main'
    const files = readdirSync(main, { recursive: true })
    const xml = files.filter((file) => file.endsWith('.xml')).map((file) => read(join(main, file)))
    const [, noticeIcon] = read('src/global/device/localNotices.ts').match(/smallIcon: '(\w+)'/)
    const named = `${xml} @drawable/${noticeIcon}`.matchAll(
      /@(drawable|mipmap|xml)\/(?!abc_)(\w+)/g,
    )
    for (const [, kind, name] of named) {
      expect(files).toContainEqual(expect.stringMatching(`${kind}[\\w-]*.${name}\\.`))
    }
  })
})

test('both platforms have the same id and the package’s version', () => {
  const { version } = JSON.parse(read('package.json'))
  const id = 'qa.nabda.app'
  expect(release).toMatchObject({ PRODUCT_BUNDLE_IDENTIFIER: id, MARKETING_VERSION: version })
  expect(gradle).toContain(`applicationId "${id}"`)
  expect(gradle).toContain(`versionName "${version}"`)
})

test('only debug builds load the dev entry', () => {
  const module = `"${debug.ENTRY_FILE.replace('.tsx', '')}"`
  expect(existsSync(debug.ENTRY_FILE)).toBe(true)
  expect(read('ios/Nabda/AppDelegate.swift')).toContain(module)
  expect(read('android/app/src/main/java/qa/nabda/app/MainApplication.kt')).toContain(module)
  expect(release.ENTRY_FILE).toBeUndefined()
  expect(gradle).not.toContain('entryFile')
})

describe('the server’s address', () => {
  afterEach(() => vi.unstubAllEnvs())

  function compileRelease(address) {
    vi.stubEnv('NABDA_SERVER_URL', address)
    const config = babelConfig({ env: () => 'production' })
    return transformSync(read('index.js'), { ...config, configFile: false, filename: 'index.js' })
  }

  test('is written into a release', { timeout: 60_000 }, () => {
    expect(compileRelease('https://studio.example').code).toContain('"https://studio.example"')
  })

  test.each([undefined, '', 'http://studio.example', 'studio.example', 'https://'])(
    'fails a release when it is %j',
    (address) => expect(() => compileRelease(address)).toThrow('NABDA_SERVER_URL'),
  )
})
