import { fileURLToPath } from 'node:url'
import type { InlineConfig, ProxyOptions } from 'vite'

// Libraries ship their browser halves as `.web` files. Our own source has none.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']
// Some libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const

/** What it takes to render React Native in a browser. The renderer is the only alias. */
export const reactNativeWeb = {
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: { rolldownOptions: { moduleTypes } },
} satisfies InlineConfig

export const previewConfig = {
  ...reactNativeWeb,
  configFile: false,
  logLevel: 'error',
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: fileURLToPath(new URL('../../node_modules/.vite/preview', import.meta.url)),
} satisfies InlineConfig

/** The API, and the server's public pages at the addresses that its e-mails give. */
export function serverProxy(options: ProxyOptions): Record<string, ProxyOptions> {
  const rewrite = (path: string): string => path.replace(/^\/api/, '')
  return { '^/(api/|privacy|delete-account|\\.well-known/)': { ...options, ws: true, rewrite } }
}
