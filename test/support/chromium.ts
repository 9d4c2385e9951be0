import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env
  const onPath = NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)))
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((path) => existsSync(path))
}

/** A global set-up for the tests that need a browser. */
export default function requireChromium() {
  if (findChromium()) return
  console.error('Chromium was not found: put it on your PATH, or set CHROMIUM_PATH to its program.')
  process.exit(1)
}
