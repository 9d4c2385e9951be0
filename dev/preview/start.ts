import { createServer } from 'vite'
import { previewConfig, serverProxy } from './viteConfig'

type Options = { port: number; apiUrl: string; devUrl: string }

export type Preview = { url: string; stop: () => Promise<void> }

/** Serves the app in a browser. Its address says `localhost`, because passkeys need a domain. */
export async function startPreview({ port, apiUrl, devUrl }: Options): Promise<Preview> {
  const server = await createServer({
    ...previewConfig,
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { ...serverProxy({ target: apiUrl }), '/dev/': devUrl },
      warmup: { clientFiles: ['./main.tsx'] },
    },
  })
  await server.listen()
  return { url: `http://localhost:${port}`, stop: () => server.close() }
}
