import { fileURLToPath } from 'node:url'
import { type InlineConfig, type Logger, type ProxyOptions, createLogger } from 'vite'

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

/** Every page that closes drops its live connection, which is no error. */
function quietLogger(): Logger {
  const logger = createLogger('error')
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) logger.error(message, options)
    },
  }
}

export const previewConfig = {
  ...reactNativeWeb,
  configFile: false,
  customLogger: quietLogger(),
  logLevel: 'error',
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: fileURLToPath(new URL('../../node_modules/.vite/preview', import.meta.url)),
} satisfies InlineConfig

/** The API, and the server's public pages at the addresses that its e-mails give. */
export function serverProxy(options: ProxyOptions): Record<string, ProxyOptions> {
  const rewrite = (path: string): string => path.replace(/^\/api/, '')
  return { '^/(api/|privacy|delete-account|\\.well-known/)': { ...options, ws: true, rewrite } }
}
