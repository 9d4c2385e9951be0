import type { ReactElement } from 'react'
import StepPreview from './StepPreview'
import StepProgress from './StepProgress'
import StepReading from './StepReading'
import StepResult from './StepResult'
import StepStart from './StepStart'
import { useRiderImport } from './useRiderImport'

export default function ImportRiders(): ReactElement {
  const riderImport = useRiderImport()
  const { fileName, preview, result, isCommitting } = riderImport
  if (fileName === undefined) return <StepStart onPickFile={riderImport.pickFile} />
  if (result) return <StepResult riderImport={riderImport} report={result} />
  if (isCommitting) return <StepProgress fileName={fileName} />
  if (preview) return <StepPreview riderImport={riderImport} report={preview} />
  return <StepReading riderImport={riderImport} />
}
