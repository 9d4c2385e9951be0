import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { build, mergeConfig } from 'vite'
import { previewConfig } from '../../dev/preview/viteConfig'

/** Builds the preview once for the run, with React's development build so that its warnings show. */
export default async function buildPreview() {
  const outDir = await mkdtemp(join(tmpdir(), 'nabda-preview-'))
  process.env.NODE_ENV = 'development'
  process.env.NABDA_TEST_PREVIEW = outDir
  await build(
    mergeConfig(previewConfig, { build: { outDir, minify: false, reportCompressedSize: false } }),
  )
  return () => rm(outDir, { recursive: true })
}
