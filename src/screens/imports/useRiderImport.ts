import type { ImportOptions, ImportReport } from '@nabda/core/contract/studio/imports'
import { useState } from 'react'
import { useServices } from '../../global/hooks/useServices'
import type { PhoneFile } from '../../global/services/phone'
import { useCommitImportMutation, usePreviewImportMutation } from '../../redux/imports/endpoints'

export type RiderImport = {
  fileName?: string
  options: ImportOptions
  /** The latest preview of this file. It stays while a change of `options` loads the next one. */
  preview?: ImportReport
  result?: ImportReport
  isPreviewing: boolean
  isCommitting: boolean
  previewError: unknown
  commitError: unknown
  pickFile: () => Promise<void>
  changeOptions: (changes: ImportOptions) => void
  retryPreview: () => void
  commit: () => void
}

export function useRiderImport(): RiderImport {
  const { files } = useServices()
  const [sendPreview, previewState] = usePreviewImportMutation()
  const [sendCommit, commitState] = useCommitImportMutation()
  const [file, setFile] = useState<PhoneFile>()
  const [options, setOptions] = useState<ImportOptions>({})
  const [previousPreview, setPreviousPreview] = useState<ImportReport>()
  const preview = previewState.data ?? previousPreview

  async function pickFile(): Promise<void> {
    const pickedFile = await files.pickSpreadsheet()
    if (!pickedFile) return
    setFile(pickedFile)
    setOptions({})
    setPreviousPreview(undefined)
    commitState.reset()
    void sendPreview({ file: pickedFile, query: {} })
  }

  function changeOptions(changes: ImportOptions): void {
    if (!file) return
    const query = { ...options, ...changes }
    setOptions(query)
    setPreviousPreview(preview)
    void sendPreview({ file, query })
  }

  function commit(): void {
    if (!file || !preview) return
    const query = { ...options, expiresOn: preview.defaultExpiresOn, commit: 'true' }
    void sendCommit({ file, query })
  }

  return {
    fileName: file?.name,
    options,
    preview,
    result: commitState.data,
    isPreviewing: previewState.isLoading,
    isCommitting: commitState.isLoading,
    previewError: previewState.error,
    commitError: commitState.error,
    pickFile,
    changeOptions,
    retryPreview: () => changeOptions({}),
    commit,
  }
}
